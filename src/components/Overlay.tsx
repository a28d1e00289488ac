import { Portal, PortalProvider } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useBackButton } from '@/hooks/useBackButton';
import { usePalette } from '@/hooks/usePalette';
import { FADE_DURATION_MS } from '@/theme/tokens';

const SetModalCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Draws overlays above `children`, which it hides from screen readers while a modal overlay is open. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [modalCount, setModalCount] = useState(0);
  return (
    <SetModalCountContext value={setModalCount}>
      <PortalProvider>
        <View aria-hidden={modalCount > 0} collapsable={false} style={styles.host}>
          {children}
        </View>
      </PortalProvider>
    </SetModalCountContext>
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
 * React Native's `Modal`, whose own window would show the system bars in night mode.
 */
export function Overlay(props: Props) {
  const isScreenFocused = useIsFocused();
  return <Portal>{isScreenFocused && <OverlayLayer {...props} />}</Portal>;
}

function OverlayLayer({ isModal, onClose, children }: Props) {
  useBackButton(onClose);
  return (
    <Animated.View
      aria-modal={isModal}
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
  const setModalCount = use(SetModalCountContext);

  useEffect(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [setModalCount]);

  return (
    <Pressable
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
