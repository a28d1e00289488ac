import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { usePalette } from '@/hooks/usePalette';
import type { Tone } from '@/theme/palette';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/theme/typography';

import type { FrameOutput } from './frameLoop';
import { useFrameValue, useSkyView } from './skyViewContext';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface Props {
  /** The accessible name. */
  label: string;
  /** Must be stable. */
  selectText(output: FrameOutput): string;
  /** Sets the size, because a change of text causes no layout. */
  widestText: string;
  variant: TextVariant;
  tone?: Tone;
}

/** One line of text that follows the frames without a render. Only a text input has its text as a native prop. */
export function FrameText({ label, selectText, widestText, variant, tone = 'text' }: Props) {
  const palette = usePalette();
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  const { output } = useSkyView().loop;
  const [initialText] = useState(() => selectText(output.getState()));
  const text = useFrameValue(selectText);
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));

  return (
    <View style={styles.container}>
      <AppText aria-hidden variant={variant} numberOfLines={1} style={styles.sizer}>
        {widestText}
      </AppText>
      <AnimatedTextInput
        aria-label={label}
        readOnly
        defaultValue={initialText}
        animatedProps={animatedProps}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { fontFamily, fontSize, color: palette[tone] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  sizer: { opacity: 0, paddingRight: 2 },
  input: { position: 'absolute', width: '100%', height: '100%', padding: 0, includeFontPadding: false },
});
