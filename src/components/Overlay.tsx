import { Portal, PortalProvider } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useBackButton } from '@/hooks/useBackButton';
import { usePalette } from '@/hooks/usePalette';
import { FADE_DURATION_MS } from '@/theme/tokens';

interface ModalStack {
  /** The IDs of the open modal overlays, topmost last. */
  readonly modalIds: readonly string[];
  readonly setModalIds: Dispatch<SetStateAction<string[]>>;
}

const ModalStackContext = createContext<ModalStack>({ modalIds: [], setModalIds: () => {} });

/**
 * Draws overlays above `children`. While a modal overlay is open, everything else has `aria-hidden`, because React
 * Native has no `aria-modal` on Android.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [modalIds, setModalIds] = useState<string[]>([]);
  return (
    <ModalStackContext value={{ modalIds, setModalIds }}>
      <PortalProvider>
        <View aria-hidden={modalIds.length > 0} collapsable={false} style={styles.host}>
          {children}
        </View>
      </PortalProvider>
    </ModalStackContext>
  );
}

interface Props {
  /** A modal overlay dims and blocks the screen behind it. */
  isModal: boolean;
  onClose(): void;
  children: ReactNode;
}

/**
 * Shows `children` above the screen and the tab bar while the screen has focus. It is part of the view tree, unlike
 * React Native's `Modal`, whose own window would show the system bars in night mode. `children` render outside the
 * screen's contexts, and receive new props one render late.
 */
export function Overlay(props: Props) {
  const id = useId();
  const isScreenFocused = useIsFocused();

  useEffect(() => Keyboard.dismiss(), []);

  // The portal host renders its nodes as an array, so without a key an overlay would inherit another one's state.
  return <Portal>{isScreenFocused && <OverlayLayer key={id} id={id} {...props} />}</Portal>;
}

function OverlayLayer({ id, isModal, onClose, children }: Props & { id: string }) {
  const { modalIds, setModalIds } = use(ModalStackContext);
  useBackButton(onClose);

  useEffect(() => {
    if (!isModal) return;
    setModalIds((ids) => [...ids, id]);
    return () => setModalIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, isModal, setModalIds]);

  return (
    <Animated.View
      aria-hidden={modalIds.length > 0 && modalIds.at(-1) !== id}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      {isModal && <Backdrop onPress={onClose} />}
      {children}
    </Animated.View>
  );
}

function Backdrop({ onPress }: { onPress(): void }) {
  const palette = usePalette();
  return (
    <Pressable
      accessible={false}
      aria-hidden
      focusable={false}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }]}
    />
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
});
