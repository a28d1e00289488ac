import type { TextStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Tone } from '@/theme/palette';
import type { TextVariant } from '@/theme/typography';

const LINE_HEIGHT_RATIO = 1.25;

interface Props {
  text: string | undefined;
  fontSize: number;
  variant?: TextVariant;
  tone?: Tone;
  style?: TextStyle;
}

/** Has a fixed size, like the text of a real widget. */
export function PreviewText({ text, fontSize, variant, tone, style }: Props) {
  if (text === undefined) return null;
  return (
    <AppText
      variant={variant}
      tone={tone}
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }, style]}
    >
      {text}
    </AppText>
  );
}
