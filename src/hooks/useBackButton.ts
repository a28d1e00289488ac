import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the component is mounted and `isActive`, Android's back button calls `onPress` instead of navigating. */
export function useBackButton(onPress: () => void, isActive = true): void {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
