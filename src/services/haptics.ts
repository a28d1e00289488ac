/** `light` is for buttons, `medium` for selecting a sky object and `success` for reaching a target. */
export type HapticKind = 'light' | 'medium' | 'success';

export interface Haptics {
  playHaptic(kind: HapticKind): void;
}
