import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import type { Tour, TourStep } from '@/core/learning/tour';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useApp';
import { SPACING } from '@/theme/tokens';

import { AimReadout, useIsOnTarget } from './AimReadout';
import { GuideCard } from './GuideCard';

/** Sweeping across a target does not complete its step. */
const DWELL_DURATION_MS = 1200;
/** Leaves time to read a step whose target is next to the previous one. */
const MIN_STEP_DURATION_MS = 4000;

const COMPLETION_MESSAGE = 'Well done. Now lower the phone and make the same hop by eye.';

export function TourCard({ tour, stepIndex }: { tour: Tour; stepIndex: number }) {
  const step = tour.steps.at(stepIndex);
  const header = (
    <>
      <AppText variant="overline" tone="accent" style={styles.progress}>
        {step ? `Step ${stepIndex + 1} of ${tour.steps.length}` : 'Star-hop complete'}
      </AppText>
      <AppText role="heading" variant="heading">
        {tour.title}
      </AppText>
    </>
  );
  return (
    <GuideCard closeLabel="End star-hop" header={header}>
      {step ? <StepContent key={`${tour.id}:${stepIndex}`} step={step} /> : <CompletionContent />}
    </GuideCard>
  );
}

function StepContent({ step }: { step: TourStep }) {
  const advanceTour = useAppStore('sky', (state) => state.advanceTour);
  const isOnTarget = useIsOnTarget();
  const [isReadingTimeOver, setIsReadingTimeOver] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsReadingTimeOver(true), MIN_STEP_DURATION_MS - DWELL_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!isOnTarget || !isReadingTimeOver) return;
    const timer = setTimeout(advanceTour, DWELL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [advanceTour, isOnTarget, isReadingTimeOver]);

  return (
    <>
      <AppText>{step.instruction}</AppText>
      <Divider />
      <View style={styles.footer}>
        <View style={styles.readout}>
          <AimReadout target={step.target} introduction={step.instruction} />
        </View>
        <Button label="Next" variant="secondary" size="medium" onPress={advanceTour} />
      </View>
    </>
  );
}

function CompletionContent() {
  const endGuide = useAppStore('sky', (state) => state.endGuide);
  useAnnouncement(COMPLETION_MESSAGE);
  return (
    <>
      <AppText>{COMPLETION_MESSAGE}</AppText>
      <Button label="Done" size="medium" onPress={endGuide} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: SPACING.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  readout: { flex: 1 },
});
