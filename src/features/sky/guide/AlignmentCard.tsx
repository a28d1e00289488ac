import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { findTonight } from '@/core/astronomy/nights';
import { createObservingSite } from '@/core/astronomy/observingSite';
import { getObjectPhrase } from '@/core/catalog/description';
import { getObjectPosition } from '@/core/catalog/observation';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { computeHeadingCorrection } from '@/core/pointing/compassAlignment';
import { useApp } from '@/hooks/useApp';

import { GuideCard } from './GuideCard';
import { useSkyView } from '../map/skyViewContext';

const FAILURE_MESSAGES = {
  noAttitude: 'The motion sensors haven’t started yet. Try again in a moment.',
  pointingTooHigh: 'You’re pointing too high. Try a little lower.',
  pointingTooLow: 'You’re pointing too low. Try a little higher.',
};

export function AlignmentCard({ reference }: { reference: SkyObjectRef }) {
  const { services, stores } = useApp();
  const { loop, sky } = useSkyView();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  function applyCorrection(correctionDeg: number) {
    const { setHeadingCorrection, endGuide } = stores.sky.getState();
    const night = findTonight(sky.ephemeris, createObservingSite(sky.place), sky.state.timeMs);
    setHeadingCorrection({ correctionDeg, expiresAtMs: night.endMs });
    endGuide();
    services.haptics.playHaptic('success');
    AccessibilityInfo.announceForAccessibility('Compass aligned');
  }

  function alignCompass() {
    const attitude = loop.controlCamera((controller) => controller.getUncorrectedAttitude());
    const result = attitude && computeHeadingCorrection(attitude, getObjectPosition(sky, reference));
    if (result?.status === 'aligned') {
      applyCorrection(result.headingCorrectionDeg);
      return;
    }
    const message = FAILURE_MESSAGES[result?.status ?? 'noAttitude'];
    setFailureMessage(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  return (
    <GuideCard
      closeLabel="Cancel alignment"
      object={reference}
      header={
        <AppText role="heading" variant="heading">
          Point at {getObjectPhrase(sky.catalog, reference)}
        </AppText>
      }
    >
      <AppText variant="secondary" tone={failureMessage ? 'warning' : 'secondary'}>
        {failureMessage ?? 'Ignore the map. Hold the phone up so the cross covers the real thing.'}
      </AppText>
      <Button label="Align" size="medium" onPress={alignCompass} />
    </GuideCard>
  );
}
