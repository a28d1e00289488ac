/** Each description applies to magnitudes below its `upperMagnitude`. */
const BRIGHTNESS_RANGES = [
  { upperMagnitude: -3, description: 'Dazzling' },
  { upperMagnitude: 1, description: 'Very bright' },
  { upperMagnitude: 2.5, description: 'Bright' },
  { upperMagnitude: 3.5, description: 'Fairly bright' },
  { upperMagnitude: 5, description: 'Faint' },
  { upperMagnitude: 6.5, description: 'Very faint' },
];

/** Returns everyday words for the `magnitude` of a star or a body. For a deep-sky object they would mislead. */
export function describeMagnitude(magnitude: number): string {
  const range = BRIGHTNESS_RANGES.find(({ upperMagnitude }) => magnitude < upperMagnitude);
  return range?.description ?? 'Too faint for the eye';
}
