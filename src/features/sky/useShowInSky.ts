import type { HorizontalPosition } from '@/core/astronomy/coordinates';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import type { Place } from '@/core/places/place';
import { useApp } from '@/hooks/useApp';

import { useOpenSky } from './useOpenSky';

interface EventPreview {
  readonly title: string;
  readonly timeMs: number;
  readonly place: Place;
  readonly direction: HorizontalPosition;
  /** Always drawn and labelled. */
  readonly object?: SkyObjectRef | null;
}

/** Returns a function that opens the Sky tab as a frozen preview of an event. */
export function useShowInSky(): (event: EventPreview) => void {
  const { stores } = useApp();
  const openSky = useOpenSky();

  return ({ title, timeMs, place, direction, object = null }) => {
    const { ownPlace } = stores.location.getState();
    const isOwnPlace =
      place.latitudeDeg === ownPlace?.latitudeDeg && place.longitudeDeg === ownPlace.longitudeDeg;
    stores.sky
      .getState()
      .previewEvent({ title, timeMs, object, place: isOwnPlace ? null : place }, direction);
    openSky();
  };
}
