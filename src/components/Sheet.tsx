import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/usePalette';
import { RADII, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { Touchable } from './Touchable';

const NON_MODAL_MAX_HEIGHT_FRACTION = 0.5;

interface Props {
  title: string;
  overline?: string;
  /** A non-modal sheet leaves the screen behind it usable, and floats above the tab bar if there is one. */
  isModal?: boolean;
  onClose(): void;
  /** Receives the window y coordinate of the sheet's top edge whenever the sheet comes to rest. */
  onTopChange?(top: number): void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It is open while it is mounted. Text fields belong in a screen or dialog. */
export function Sheet({ title, overline, isModal = true, onClose, onTopChange, children }: Props) {
  const windowHeight = useWindowDimensions().height;
  const safeArea = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const isFloating = !isModal && tabBarHeight !== undefined;
  const topInset = safeArea.top + SPACING.xl;
  const paddingBottom = SPACING.screen + (isFloating ? 0 : safeArea.bottom);
  return (
    <Overlay isModal={isModal} onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={title}
        detached={isFloating}
        enablePanDownToClose
        topInset={topInset}
        bottomInset={isFloating ? tabBarHeight + SPACING.sm : 0}
        maxDynamicContentSize={isModal ? undefined : windowHeight * NON_MODAL_MAX_HEIGHT_FRACTION}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={(_, position) => onTopChange?.(topInset + position)}
        onClose={onClose}
        style={isFloating && styles.floatingSheet}
        backgroundStyle={!isFloating && styles.attachedBackground}
      >
        <BottomSheetScrollView
          contentContainerStyle={[styles.content, { paddingBottom }]}
          showsVerticalScrollIndicator={false}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              {overline !== undefined && (
                <AppText variant="overline" tone="accent">
                  {overline}
                </AppText>
              )}
              <OverlayTitle variant="title">{title}</OverlayTitle>
            </View>
            <Touchable aria-label="Close" onPress={onClose} style={styles.close}>
              <Icon name="close" size={22} tone="muted" />
            </Touchable>
          </View>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

function SheetBackground({ style }: { style?: StyleProp<ViewStyle> }) {
  const palette = usePalette();
  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: palette.surface, borderColor: palette.accentBorder },
      ]}
    />
  );
}

function SheetHandle() {
  const palette = usePalette();
  return (
    <View style={styles.handle}>
      <View style={[styles.handleBar, { backgroundColor: palette.track }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  /** Moves the side borders and the lower corners off the screen. */
  attachedBackground: { marginHorizontal: -1, marginBottom: -RADII.sheet },
  floatingSheet: { marginHorizontal: SPACING.sm + SPACING.xs },
  background: { borderRadius: RADII.sheet, borderWidth: 1, pointerEvents: 'none' },
  handle: { alignItems: 'center', paddingTop: 10, paddingBottom: SPACING.sm },
  handleBar: { width: 38, height: 4, borderRadius: RADII.pill },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screen },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginBottom: -SPACING.sm },
  titles: { flex: 1, paddingTop: SPACING.xs },
  close: { alignItems: 'center', justifyContent: 'center', marginRight: -10 },
});
