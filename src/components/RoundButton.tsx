import { StyleSheet } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/tokens';

import { BlurBackground } from './BlurBackground';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  isActive?: boolean;
}

export function RoundButton({ icon, label, isActive = false, style, ...touchableProps }: Props) {
  const palette = usePalette();
  const borderColor = isActive ? palette.accentFillBorder : palette.accentBorder;
  return (
    <Touchable aria-label={label} style={[styles.button, { borderColor }, style]} {...touchableProps}>
      <BlurBackground color={isActive ? palette.accentFill : palette.glass} />
      <Icon name={icon} tone={isActive ? 'onAccent' : 'accent'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
