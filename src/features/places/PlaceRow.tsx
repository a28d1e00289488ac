import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row, type RowProps } from '@/components/Row';
import type { Place } from '@/core/places/place';

interface Props extends Partial<RowProps> {
  place: Place;
  isSelected: boolean;
  onPress(): void;
}

/** A selectable place with its region. Other props override what the row derives from `place`. */
export function PlaceRow({ place, isSelected, ...rowProps }: Props) {
  const isDarkPlace = place.source === 'darkPlace';
  const darkPlaceSubtitle = (
    <>
      <AppText variant="secondary" tone="accent">
        Dark place
      </AppText>
      {` · ${place.region}`}
    </>
  );
  return (
    <Row
      icon={isDarkPlace ? 'moon' : 'location-outline'}
      title={place.label}
      subtitle={isDarkPlace ? darkPlaceSubtitle : place.region}
      trailing={isSelected ? <Icon name="checkmark" /> : null}
      aria-selected={isSelected}
      {...rowProps}
    />
  );
}
