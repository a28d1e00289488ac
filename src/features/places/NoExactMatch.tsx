import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Section } from '@/components/Section';

import { PlaceList, type PlaceListProps } from './PlaceList';

interface Props extends PlaceListProps {
  onEnterCoordinates(): void;
}

/** The result of a search without a literal match. `places` are the suggestions, if there are any. */
export function NoExactMatch({ onEnterCoordinates, ...listProps }: Props) {
  const action = { label: 'Enter coordinates', onPress: onEnterCoordinates };
  if (listProps.places.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="No places found"
        message="Try the name of the nearest larger town. The same stars are up there."
        action={action}
      />
    );
  }
  return (
    <>
      <Section title="Did you mean">
        <PlaceList {...listProps} />
      </Section>
      <Banner message="Not listed? Try the nearest larger town." action={action} />
    </>
  );
}
