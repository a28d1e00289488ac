import { useAppStore } from '@/hooks/useApp';
import type { LocationStatus } from '@/state/locationStore';

import { usePendingAction } from './usePendingAction';

/** Returns whether the device is being located, and the function that asks for permission and locates it. */
export function useDeviceLocation(onResult: (status: LocationStatus) => void) {
  const locateDevice = useAppStore('location', (location) => location.locateDevice);
  return usePendingAction(locateDevice, onResult);
}
