import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/Banner';
import { useAppStore } from '@/hooks/useApp';

/** Renders nothing unless the own place is a device fix that can no longer be refreshed. */
export function StaleLocationBanner({ onDismiss }: { onDismiss?(): void }) {
  const navigation = useNavigation();
  const stalePlace = useAppStore('location', ({ isFixStale, ownPlace }) => (isFixStale ? ownPlace : null));

  if (!stalePlace) return null;
  return (
    <Banner
      icon="location-outline"
      tone="warning"
      title="Location isn’t updating"
      message={`Starwend is using your last known place: ${stalePlace.label}.`}
      action={{
        label: 'Update location',
        onPress: () => navigation.navigate('PlacePicker', { purpose: 'own' }),
      }}
      onDismiss={onDismiss}
    />
  );
}
