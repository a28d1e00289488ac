import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/usePalette';
import { RADII, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import type { LabeledAction } from './Banner';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';

interface Props {
  title: string;
  message: string;
  /** Without an action, the dialog has only its close button. */
  action?: LabeledAction;
  closeLabel?: string;
  onClose(): void;
  children?: ReactNode;
}

/** The app's own alert, which follows night mode. It is open while it is mounted. */
export function Dialog({ title, message, action, closeLabel = 'Cancel', onClose, children }: Props) {
  const palette = usePalette();
  const safeArea = useSafeAreaInsets();
  return (
    <Overlay isModal onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { marginTop: safeArea.top, marginBottom: safeArea.bottom }]}
      >
        <View
          role="alertdialog"
          aria-label={title}
          style={[styles.dialog, { backgroundColor: palette.raised, borderColor: palette.accentBorder }]}
        >
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            bounces={false}
          >
            <OverlayTitle variant="heading" isCentered>
              {title}
            </OverlayTitle>
            <AppText tone="secondary" isCentered>
              {message}
            </AppText>
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {action && <Button label={action.label} onPress={action.onPress} />}
            <Button label={closeLabel} variant={action ? 'plain' : 'primary'} onPress={onClose} />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    flexShrink: 1,
    marginHorizontal: SPACING.xl,
    marginVertical: SPACING.sm,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    overflow: 'hidden',
  },
  content: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.sm },
  actions: { gap: SPACING.xs, padding: SPACING.lg, paddingTop: SPACING.md },
});
