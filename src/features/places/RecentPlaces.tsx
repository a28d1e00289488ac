import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { useAppStore } from '@/hooks/useApp';

import { PlaceList, type PlaceListProps } from './PlaceList';

/** Lists the recent places other than the own place, which has a row of its own. */
export function RecentPlaces(listProps: Omit<PlaceListProps, 'places'>) {
  const { ownPlace, recentPlaces, clearRecentPlaces } = useAppStore('location', (location) => location);
  const places = recentPlaces.filter(({ id }) => id !== ownPlace?.id);

  if (places.length === 0) return null;
  return (
    <Section title="Recent">
      <PlaceList places={places} {...listProps} />
      <Button label="Clear recent places" variant="plain" size="medium" onPress={clearRecentPlaces} />
    </Section>
  );
}
