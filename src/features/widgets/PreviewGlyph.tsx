import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { WidgetContent, WidgetMoon } from '@/core/widgets/widgetSchema';
import { useNightMode } from '@/hooks/usePalette';
import type { Tone } from '@/theme/palette';
import { RADII } from '@/theme/tokens';
import { getWidgetColors } from '@/theme/widgetStyle';
import { WIDGET_ICONS } from '@/widgets/widgetIcons';

export function PreviewMoon({
  moon: { litSide, terminatorWidth },
  size,
}: {
  moon: WidgetMoon;
  size: number;
}) {
  const { moonLit, moonUnlit } = getWidgetColors(useNightMode());
  const terminatorStyle = {
    backgroundColor: terminatorWidth > 0 ? moonLit : moonUnlit,
    transform: [{ scaleX: Math.abs(terminatorWidth) }],
  };
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: moonUnlit }]}>
      <View style={[styles.litHalf, { [litSide]: 0, backgroundColor: moonLit }]} />
      <View style={[StyleSheet.absoluteFill, styles.disc, terminatorStyle]} />
    </View>
  );
}

interface Props {
  content: WidgetContent;
  size: number;
  tone?: Tone;
}

/** The icon of `content` or, without one, its Moon. */
export function PreviewGlyph({ content: { icon, moon }, size, tone }: Props) {
  if (icon) return <Icon name={WIDGET_ICONS[icon].iconName} size={size} tone={tone} />;
  return moon && <PreviewMoon moon={moon} size={size} />;
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADII.pill, overflow: 'hidden' },
  litHalf: { position: 'absolute', width: '50%', height: '100%' },
});
