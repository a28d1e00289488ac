import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { useAppStore } from '@/hooks/useApp';

import { PlaceList, type PlaceListProps } from './PlaceList';

export function RecentPlaces(listProps: Omit<PlaceListProps, 'places'>) {
  const recentPlaces = useAppStore('location', (location) => location.recentPlaces);
  const clearRecentPlaces = useAppStore('location', (location) => location.clearRecentPlaces);

  if (recentPlaces.length === 0) return null;
  return (
    <Section title="Recent">
      <PlaceList places={recentPlaces} {...listProps} />
      <Button label="Clear recent places" variant="plain" size="medium" onPress={clearRecentPlaces} />
    </Section>
  );
}
