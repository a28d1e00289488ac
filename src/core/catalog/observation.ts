import { convertEnuToHorizontal, type HorizontalPosition } from '@/core/astronomy/coordinates';
import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { findRiseAndSet, type RiseAndSet } from '@/core/astronomy/riseSet';
import { selectMaximum } from '@/core/math/numericSearch';
import { getObjectDirectionEnu, type SkyState } from '@/core/sky/skyState';
import type { TimeFormat } from '@/core/time/timeText';

import { type Catalog, getConstellation, getStar } from './catalog';
import { getFigureStarIndices, getFixedDirectionJ2000 } from './direction';
import type { SkyObjectRef } from './skyObject';

/** The sky of one place and instant, with the tables and time format needed to describe it. */
export interface ObservedSky {
  readonly catalog: Catalog;
  readonly ephemeris: Ephemeris;
  readonly state: SkyState;
  readonly timeFormat: TimeFormat;
}

export function getObjectPosition(
  { catalog, state }: Pick<ObservedSky, 'catalog' | 'state'>,
  object: SkyObjectRef,
): HorizontalPosition {
  return convertEnuToHorizontal(getObjectDirectionEnu(catalog, state, object));
}

/** For a constellation, the times are those of the middle of its figure. */
export function findObjectRiseAndSet(
  { catalog, ephemeris, state }: ObservedSky,
  object: SkyObjectRef,
): RiseAndSet {
  const target = object.kind === 'body' ? object.id : getFixedDirectionJ2000(catalog, object);
  return findRiseAndSet(ephemeris, target, state.site, state.timeMs);
}

/** Returns the stars of a constellation's figure, and none for any other object. */
function listFigureStars(catalog: Catalog, object: SkyObjectRef) {
  if (object.kind !== 'constellation') return [];
  const starIndices = getConstellation(catalog, object.id).parts.flatMap(getFigureStarIndices);
  return starIndices.map((starIndex) => getStar(catalog, starIndex));
}

/** If only an outer part of a constellation is above the horizon, returns the position of its highest star. */
export function findPartlyUpPosition(sky: ObservedSky, object: SkyObjectRef): HorizontalPosition | null {
  if (getObjectPosition(sky, object).altitudeDeg > 0) return null;
  const positions = listFigureStars(sky.catalog, object)
    .map(({ hipId }) => getObjectPosition(sky, { kind: 'star', id: hipId }))
    .filter(({ altitudeDeg }) => altitudeDeg > 0);
  return positions.length > 0 ? selectMaximum(positions, ({ altitudeDeg }) => altitudeDeg) : null;
}

/** Returns true if `object` is a constellation with a star that culminates above the horizon. */
export function hasRisingStar({ catalog, state }: ObservedSky, object: SkyObjectRef): boolean {
  return listFigureStars(catalog, object).some(
    ({ decDeg }) => Math.abs(state.site.latitudeDeg - decDeg) < 90,
  );
}
