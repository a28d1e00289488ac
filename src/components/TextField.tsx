import { type Ref, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import { PRIMARY_BUTTON_HEIGHT, RADII, SPACING } from '@/theme/tokens';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/theme/typography';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_TEXT_LENGTH = 200;

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
  errorMessage?: string;
  /** Replaces the visible label with a magnifier and adds a clear button. */
  isSearch?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({ label, errorMessage, isSearch = false, ...inputProps }: Props) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.accent : palette.track;
  const borderColor = errorMessage ? palette.danger : validBorderColor;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.container}>
      {!isSearch && (
        <AppText variant="label" tone="secondary" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.field, { backgroundColor: palette.cardFill, borderColor }]}>
        {isSearch && <Icon name="search-outline" tone="muted" />}
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          cursorColor={palette.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          maxLength={MAX_TEXT_LENGTH}
          placeholderTextColor={palette.muted}
          returnKeyType={isSearch ? 'search' : 'done'}
          // Android fills the selection with this colour as it is, which would hide red text in night mode.
          selectionColor={Platform.OS === 'android' ? palette.accentBorder : palette.accent}
          selectionHandleColor={palette.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: palette.text }]}
          {...inputProps}
        />
        {isSearch && inputProps.value !== '' && (
          <Touchable
            aria-label="Clear search"
            onPress={() => inputProps.onChangeText('')}
            style={styles.clear}
          >
            <Icon name="close-circle" size={18} tone="muted" />
          </Touchable>
        )}
      </View>
      {errorMessage !== undefined && (
        <AppText role="alert" variant="secondary" tone="danger">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.tile,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: PRIMARY_BUTTON_HEIGHT,
    fontFamily: TEXT_STYLES.largeBody.fontFamily,
    fontSize: TEXT_STYLES.largeBody.fontSize,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clear: { alignItems: 'center', justifyContent: 'center' },
});
