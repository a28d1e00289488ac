import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { DarkPlaceList } from '@/features/darkPlaces/DarkPlaceList';
import { NoPlaceState } from '@/features/places/NoPlaceState';
import { useAppStore } from '@/hooks/useApp';

export function DarkPlacesScreen() {
  const ownPlace = useAppStore('location', (location) => location.ownPlace);
  return (
    <Screen
      header={
        <StackHeader
          title="Dark Places Nearby"
          subtitle={ownPlace ? `${ownPlace.label} · nearest first` : undefined}
        />
      }
      isScrollable={!ownPlace}
    >
      {ownPlace ? (
        <DarkPlaceList origin={ownPlace} />
      ) : (
        <NoPlaceState message="Choose your place to find the darkest skies around it." />
      )}
    </Screen>
  );
}
