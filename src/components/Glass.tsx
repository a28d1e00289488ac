import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { RADII } from '@/theme/tokens';

import { BlurBackground } from './BlurBackground';

/** A translucent panel for controls that float over the sky or a photo. It has no padding of its own. */
export function Glass({ style, children, ...viewProps }: ViewProps) {
  const palette = usePalette();
  return (
    <View style={[styles.panel, { borderColor: palette.accentBorder }, style]} {...viewProps}>
      <BlurBackground color={palette.glass} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADII.card, borderWidth: 1, overflow: 'hidden' },
});
