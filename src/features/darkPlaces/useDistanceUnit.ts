import type { DistanceUnit } from '@/core/places/placeText';
import { useAppStore } from '@/hooks/useApp';

export function useDistanceUnit(): DistanceUnit {
  return useAppStore('environment', ({ usesMiles }) => (usesMiles ? 'mi' : 'km'));
}
