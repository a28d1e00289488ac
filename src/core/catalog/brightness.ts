import type { MoonPhase } from '@/core/astronomy/moonPhase';
import { clampValue } from '@/core/math/scalars';
import { MAX_LIMIT_MAGNITUDE, MIN_LIMIT_MAGNITUDE } from '@/core/sky/appearance';

/** Each description applies to magnitudes below its `upperMagnitude`. */
const BRIGHTNESS_RANGES = [
  { upperMagnitude: -3, description: 'Dazzling' },
  { upperMagnitude: 1, description: 'Very bright' },
  { upperMagnitude: 2.5, description: 'Bright' },
  { upperMagnitude: 3.5, description: 'Fairly bright' },
  { upperMagnitude: 5, description: 'Faint' },
  { upperMagnitude: 6.5, description: 'Very faint' },
];

const LIMIT_RANGES = [
  { upperMagnitude: 2.5, description: 'Brightest only' },
  { upperMagnitude: 4.5, description: 'City sky' },
  { upperMagnitude: 5.6, description: 'Suburban sky' },
  { upperMagnitude: MAX_LIMIT_MAGNITUDE, description: 'Dark countryside' },
];

/** Returns everyday words for the `magnitude` of a star or a body. For a deep-sky object they would mislead. */
export function describeMagnitude(magnitude: number): string {
  const range = BRIGHTNESS_RANGES.find(({ upperMagnitude }) => magnitude < upperMagnitude);
  return range?.description ?? 'Too faint for the eye';
}

/** Returns, for example, "Waxing crescent, 19% lit". */
export function describeMoonPhase({ name, illuminatedFraction }: MoonPhase): string {
  return `${name}, ${Math.round(illuminatedFraction * 100)}% lit`;
}

/** Returns everyday words for a map whose faintest stars have `limitMagnitude`. */
export function describeLimitMagnitude(limitMagnitude: number): string {
  if (limitMagnitude <= MIN_LIMIT_MAGNITUDE) return 'Moon and planets only';
  const range = LIMIT_RANGES.find(({ upperMagnitude }) => limitMagnitude < upperMagnitude);
  return range?.description ?? 'Darkest skies';
}

/** Returns the nearest limit that the map's slider can have: a tenth of a magnitude within its range. */
export function roundLimitMagnitude(magnitude: number): number {
  return clampValue(Math.round(magnitude * 10) / 10, MIN_LIMIT_MAGNITUDE, MAX_LIMIT_MAGNITUDE);
}
