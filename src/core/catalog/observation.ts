import { convertEnuToHorizontal, type HorizontalPosition } from '@/core/astronomy/coordinates';
import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { findRiseAndSet, type RiseAndSet } from '@/core/astronomy/riseSet';
import { getObjectDirectionEnu, type SkyState } from '@/core/sky/skyState';
import type { TimeFormat } from '@/core/time/timeText';

import type { Catalog } from './catalog';
import { getFixedDirectionJ2000 } from './direction';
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
