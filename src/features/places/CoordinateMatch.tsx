import { Banner } from '@/components/Banner';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { parseCoordinatePair } from '@/core/places/coordinateParser';
import type { Place } from '@/core/places/place';
import { formatCoordinates } from '@/core/places/placeText';

import { CoordinateConfirmation } from './CoordinateConfirmation';

interface Props {
  text: string;
  onSelect(place: Place): void;
}

/** The search result for `text` that has the form of a coordinate pair or a link. */
export function CoordinateMatch({ text, onSelect }: Props) {
  const pair = parseCoordinatePair(text);
  if (pair.status === 'invalid')
    {return <Banner icon="alert-circle-outline" tone="warning" message={pair.message} />;}
  return (
    <>
      <RowGroup isAccented>
        <Row icon="globe-outline" title={formatCoordinates(pair.observer)} subtitle="Coordinates" />
      </RowGroup>
      <CoordinateConfirmation validateInput={() => pair.observer} onSelect={onSelect} />
    </>
  );
}
