declare module 'magvar' {
  /** The model is valid for decimal years in [`MODEL_EPOCH`, `MODEL_VALID_UNTIL`). */
  export const MODEL_EPOCH: number;
  export const MODEL_VALID_UNTIL: number;
  /** Returns the magnetic declination in degrees, positive east. */
  export function magvar(latitudeDeg: number, longitudeDeg: number, heightKm: number, date: Date): number;
}
