import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useApp } from '@/hooks/useApp';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a 44-point target, a pressed state and a light haptic. */
export function Touchable({ onPress, style, role = 'button', disabled, ...pressableProps }: TouchableProps) {
  const { haptics } = useApp().services;

  function handlePress() {
    haptics.playHaptic('light');
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.55 },
});
