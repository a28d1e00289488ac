import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import type { Palette, Tone } from '@/theme/palette';
import { PRIMARY_BUTTON_HEIGHT, RADII, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  /** `large` is a screen's main action, `medium` fits in a card or toolbar, and `pill` at the end of a row. */
  size?: 'large' | 'medium' | 'pill';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

const TONES: Record<ButtonVariant, Tone> = { primary: 'onAccent', secondary: 'highlight', plain: 'accent' };

function getSurfaceStyle(variant: ButtonVariant, palette: Palette): ViewStyle {
  switch (variant) {
    case 'primary':
      return { backgroundColor: palette.accentFill, borderColor: palette.accentFillBorder };
    case 'secondary':
      return { backgroundColor: palette.accentTint, borderColor: palette.accentBorder };
    case 'plain':
      return { borderWidth: 0 };
  }
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: Props) {
  const palette = usePalette();
  const tone = TONES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[size], getSurfaceStyle(variant, palette), style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={palette[tone]} />}
      {icon && !isBusy && <Icon name={icon} size={16} tone={tone} />}
      <AppText variant={size === 'large' ? 'row' : 'label'} tone={tone} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
  },
  large: { minHeight: PRIMARY_BUTTON_HEIGHT, borderRadius: RADII.tile, gap: SPACING.sm },
  medium: { borderRadius: RADII.tile },
  pill: { borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
