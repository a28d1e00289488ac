import type { EquatorialPosition } from '@/core/astronomy/coordinates';

/** `raDeg` and `decDeg` locate the radiant at the peak. */
export interface MeteorShower extends EquatorialPosition {
  /** The IAU three-letter code. */
  readonly code: string;
  readonly name: string;
  /** The Sun's J2000 ecliptic longitude at the peak. */
  readonly solarLongitudeDeg: number;
  /** The zenithal hourly rate: meteors an hour with the radiant overhead and a limiting magnitude of 6.5. */
  readonly zhr: number;
}

/** From the International Meteor Organization's working list. */
export const METEOR_SHOWERS: readonly MeteorShower[] = [
  { code: 'QUA', name: 'Quadrantids', solarLongitudeDeg: 283.15, zhr: 80, raDeg: 230, decDeg: 49 },
  { code: 'LYR', name: 'Lyrids', solarLongitudeDeg: 32.32, zhr: 18, raDeg: 271, decDeg: 34 },
  { code: 'ETA', name: 'Eta Aquariids', solarLongitudeDeg: 45.5, zhr: 50, raDeg: 338, decDeg: -1 },
  { code: 'SDA', name: 'Southern Delta Aquariids', solarLongitudeDeg: 128, zhr: 25, raDeg: 340, decDeg: -16 },
  { code: 'PER', name: 'Perseids', solarLongitudeDeg: 140, zhr: 100, raDeg: 48, decDeg: 58 },
  { code: 'DRA', name: 'Draconids', solarLongitudeDeg: 195.4, zhr: 5, raDeg: 262, decDeg: 54 },
  { code: 'ORI', name: 'Orionids', solarLongitudeDeg: 208, zhr: 20, raDeg: 95, decDeg: 16 },
  { code: 'STA', name: 'Southern Taurids', solarLongitudeDeg: 223, zhr: 7, raDeg: 52, decDeg: 15 },
  { code: 'NTA', name: 'Northern Taurids', solarLongitudeDeg: 230, zhr: 5, raDeg: 58, decDeg: 22 },
  { code: 'LEO', name: 'Leonids', solarLongitudeDeg: 235.27, zhr: 15, raDeg: 152, decDeg: 22 },
  { code: 'GEM', name: 'Geminids', solarLongitudeDeg: 262.2, zhr: 150, raDeg: 112, decDeg: 33 },
  { code: 'URS', name: 'Ursids', solarLongitudeDeg: 270.7, zhr: 10, raDeg: 217, decDeg: 76 },
];
