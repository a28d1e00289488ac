import type { Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import type { Tone } from '@/theme/palette';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  isCentered?: boolean;
  ref?: Ref<Text>;
}

export function AppText({ variant = 'body', tone = 'text', isCentered = false, style, ...textProps }: Props) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: palette[tone] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
