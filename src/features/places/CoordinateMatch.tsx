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

/** The search result for `text` that resembles coordinates or is a link. */
export function CoordinateMatch({ text, onSelect }: Props) {
  const pair = parseCoordinatePair(text);
  if (pair.status === 'invalid') {
    return <Banner icon="alert-circle-outline" tone="warning" message={pair.message} />;
  }
  return (
    <>
      <RowGroup isAccented>
        <Row icon="globe-outline" title={formatCoordinates(pair.observer)} subtitle="Coordinates" />
      </RowGroup>
      {/* An edit changes the key, which discards a lookup for the previous text. */}
      <CoordinateConfirmation key={text} validateInput={() => pair.observer} onSelect={onSelect} />
    </>
  );
}
