import { ScrollView, StyleSheet } from 'react-native';

import { ConnectReminderBanner } from '@/features/paywall/ConnectReminderBanner';
import { useAppStore } from '@/hooks/useApp';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { SPACING } from '@/theme/tokens';

import { StarBar } from './StarBar';
import { AimCard } from '../guide/AimCard';
import { AlignmentCard } from '../guide/AlignmentCard';
import { TourCard } from '../guide/TourCard';
import { ControlArea } from '../map/ControlArea';
import { useSkyView } from '../map/skyViewContext';
import { TimeCard } from '../time/TimeCard';

/** The stack of panels above the tab bar. With large text it scrolls rather than cover the centre of the map. */
export function BottomControls() {
  const bottom = useScreenInsets().bottom + SPACING.sm + SPACING.xs;
  const maxHeight = useSkyView().viewport.height / 2 - bottom;
  const guide = useAppStore('sky', (state) => state.guide);
  const isTimeOpen = useAppStore('sky', (state) => state.panel === 'time');
  const isPreview = useAppStore('sky', (state) => state.preview !== null);
  const hasStarBar = !isTimeOpen && (guide === null || guide.kind === 'aim');

  return (
    <ControlArea name="bottom" style={styles.area}>
      <ScrollView
        bounces={false}
        showsVerticalScrollIndicator={false}
        style={{ maxHeight, marginBottom: bottom }}
        contentContainerStyle={styles.stack}
      >
        {!guide && !isTimeOpen && !isPreview && <ConnectReminderBanner />}
        {guide?.kind === 'aim' && <AimCard target={guide.object} />}
        {guide?.kind === 'tour' && <TourCard tour={guide.tour} stepIndex={guide.stepIndex} />}
        {guide?.kind === 'alignment' && <AlignmentCard reference={guide.object} />}
        {(isTimeOpen || isPreview) && <TimeCard isExpanded={isTimeOpen} />}
        {hasStarBar && <StarBar />}
      </ScrollView>
    </ControlArea>
  );
}

const styles = StyleSheet.create({
  area: { left: 0, right: 0, bottom: 0 },
  stack: { gap: SPACING.sm, paddingHorizontal: SPACING.sm + SPACING.xs },
});
