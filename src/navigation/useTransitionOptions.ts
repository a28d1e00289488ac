import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useNightMode } from '@/hooks/usePalette';
import { FADE_DURATION_MS } from '@/theme/tokens';

const FADE_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  animationDuration: FADE_DURATION_MS,
  animationMatchesGesture: true,
};

const ROUTE_OPTIONS: Partial<Record<string, NativeStackNavigationOptions>> = {
  Paywall: { animation: 'slide_from_bottom' },
  SkySearch: FADE_OPTIONS,
};

/**
 * Returns the stack's `screenOptions`. Every screen fades with Reduce Motion, and in night mode, where the system's
 * transition would tint the previous screen in a colour that the app cannot set.
 */
export function useTransitionOptions() {
  const isNightMode = useNightMode();
  const isMotionReduced = useReducedMotion();
  return ({ route }: { route: { name: string } }): NativeStackNavigationOptions =>
    isNightMode || isMotionReduced ? FADE_OPTIONS : (ROUTE_OPTIONS[route.name] ?? {});
}
