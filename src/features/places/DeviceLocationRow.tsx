import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useAppStore } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';

interface Props {
  isLocating: boolean;
  onPress(): void;
}

export function DeviceLocationRow({ isLocating, onPress }: Props) {
  const palette = usePalette();
  const ownPlace = useAppStore('location', (location) => location.ownPlace);
  const isSelected = ownPlace?.source === 'gps';
  const subtitle = isSelected ? `${ownPlace.label} · updates as you travel` : 'Updates as you travel';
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
