import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { useAppStore } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { RADII, SPACING } from '@/theme/tokens';

/** Tells the user, above any screen, that a write to storage failed. */
export function SaveFailureBanner() {
  const palette = usePalette();
  const insets = useScreenInsets();
  const retryFailedWrites = useAppStore('saveStatus', (status) => status.retryFailedWrites);
  const [isDismissed, setIsDismissed] = useState(false);

  if (isDismissed) return null;
  return (
    <View style={[styles.container, { top: insets.top + SPACING.sm, backgroundColor: palette.raised }]}>
      <Banner
        icon="warning-outline"
        tone="warning"
        title="Couldn’t save your changes"
        message="Your phone may be full. Free up space and try again before you close the app."
        action={{ label: 'Try again', onPress: retryFailedWrites }}
        onDismiss={() => setIsDismissed(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACING.md, right: SPACING.md, borderRadius: RADII.card },
});
