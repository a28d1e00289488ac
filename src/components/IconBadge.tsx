import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { RADII } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

interface Props {
  name: IconName;
  size?: number;
}

/** An icon in a thin gold ring. */
export function IconBadge({ name, size = 36 }: Props) {
  const palette = usePalette();
  return (
    <View style={[styles.ring, { width: size, height: size, borderColor: palette.accentCardBorder }]}>
      <Icon name={name} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill, borderWidth: 1 },
});
