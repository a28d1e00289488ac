import type { Observer } from '@/core/astronomy/coordinates';

export const PLACE_SOURCES = ['gps', 'search', 'manual', 'darkPlace'] as const;

export type PlaceSource = (typeof PLACE_SOURCES)[number];

export interface Place extends Observer {
  readonly id: string;
  /** The short name, such as "Moab". */
  readonly label: string;
  /** The region and country, such as "Utah, United States". Empty if unknown. */
  readonly region: string;
  /** An IANA identifier. */
  readonly timeZone: string;
  /** True if `timeZone` is the longitude/15 fallback, an `Etc/GMT±N` zone. */
  readonly isTimeZoneEstimated: boolean;
  /** The estimated Bortle class, from 1 (darkest) to 9. */
  readonly bortle: number;
  readonly source: PlaceSource;
}
