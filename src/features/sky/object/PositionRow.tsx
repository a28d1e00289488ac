import { Row } from '@/components/Row';
import { describePosition } from '@/core/astronomy/positionText';
import { getObjectName } from '@/core/catalog/description';
import { getObjectPosition, type ObservedSky } from '@/core/catalog/observation';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { capitalizeText } from '@/core/text/capitalizeText';

import { ObjectImage } from '../ObjectImage';

interface Props {
  sky: ObservedSky;
  object: SkyObjectRef;
  onPress(object: SkyObjectRef): void;
}

/** A row with an object's name and where it is in `sky`. */
export function PositionRow({ sky, object, onPress }: Props) {
  return (
    <Row
      title={getObjectName(sky.catalog, object)}
      subtitle={capitalizeText(describePosition(getObjectPosition(sky, object)))}
      leading={<ObjectImage object={object} timeMs={sky.state.timeMs} />}
      onPress={() => onPress(object)}
    />
  );
}
