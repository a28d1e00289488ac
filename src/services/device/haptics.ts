import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticKind, Haptics } from '@/services/haptics';

import { logError } from './errorLog';

/** On Android, `impactAsync` vibrates even if the user has turned touch feedback off. */
function playButtonHaptic(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : impactAsync(ImpactFeedbackStyle.Light);
}

const PLAY_FUNCTIONS: Record<HapticKind, () => Promise<void>> = {
  light: playButtonHaptic,
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const deviceHaptics: Haptics = {
  playHaptic(kind) {
    PLAY_FUNCTIONS[kind]().catch((error) => logError(`Playing the ${kind} haptic`, error));
  },
};
