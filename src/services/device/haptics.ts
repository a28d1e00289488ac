import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { HapticKind, Haptics } from '@/services/haptics';

import { logError } from './errorLog';

const PLAY_FUNCTIONS: Record<HapticKind, () => Promise<void>> = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const deviceHaptics: Haptics = {
  playHaptic(kind) {
    PLAY_FUNCTIONS[kind]().catch((error) => logError(`Playing the ${kind} haptic`, error));
  },
};
