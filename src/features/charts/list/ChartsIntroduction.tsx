import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SHOWCASE_SKY, SkyImage, type StillSky } from '@/components/SkyImage';
import { useFeatureAccess } from '@/features/paywall/useFeatureAccess';
import { SPACING } from '@/theme/tokens';

import { PhotoTips } from '../PhotoTips';
import { useChartActions } from '../useChartActions';

const EXAMPLE_SKY: StillSky = {
  ...SHOWCASE_SKY,
  cacheKey: 'exampleChart',
  createRequest: (ephemeris, viewport) => ({
    ...SHOWCASE_SKY.createRequest(ephemeris, viewport),
    showLabels: true,
    isDecorative: false,
  }),
};

/** The empty state: what a chart looks like, and how to take a photo that works. */
export function ChartsIntroduction() {
  const { isBusy, startNewChart } = useChartActions();
  const isFreeUser = useFeatureAccess() === 'locked';
  const isLocked = useFeatureAccess('newChart') === 'locked';
  return (
    <>
      <Card isAccented style={styles.card}>
        <SkyImage sky={EXAMPLE_SKY} style={styles.example} />
        <View style={styles.content}>
          <AppText role="heading" variant="heading">
            Name the stars in your photos
          </AppText>
          <AppText tone="secondary">
            Choose a night-sky photo and Starwend draws its constellations, right on your phone.
          </AppText>
          <Button
            label="New chart"
            icon={isLocked ? 'lock-closed' : 'add'}
            isBusy={isBusy}
            onPress={startNewChart}
            style={styles.action}
          />
          {isFreeUser && (
            <AppText variant="caption" tone="muted" isCentered>
              {isLocked ? 'You’ve used your free chart. Premium has no limit.' : 'Your first chart is free.'}
            </AppText>
          )}
        </View>
      </Card>
      <PhotoTips title="For a good photo" tipIds={['exposure', 'steadiness', 'width']} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  example: { height: 220 },
  content: { gap: SPACING.xs, padding: SPACING.card },
  action: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
});
