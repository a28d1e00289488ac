import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import type { Place } from '@/core/places/place';
import { usePalette } from '@/hooks/usePalette';

interface Props {
  /** The own place, if it follows the device. */
  trackedPlace: Place | null;
  isLocating: boolean;
  onPress(): void;
}

export function DeviceLocationRow({ trackedPlace, isLocating, onPress }: Props) {
  const palette = usePalette();
  const isSelected = trackedPlace !== null;
  const subtitle = isSelected ? `${trackedPlace.label} · updates as you travel` : 'Updates as you travel';
  const checkmark = isSelected ? <Icon name="checkmark" /> : null;

  return (
    <Row
      icon="navigate-outline"
      title="Use my location"
      subtitle={isLocating ? 'Finding your location…' : subtitle}
      trailing={isLocating ? <ActivityIndicator color={palette.accent} /> : checkmark}
      aria-busy={isLocating}
      aria-selected={isSelected}
      onPress={onPress}
    />
  );
}
