import type { Observer } from '@/core/astronomy/coordinates';

/** `disabled` means that location services are off; `noFix` that the phone has no position to give. */
export type LocationFailure = 'denied' | 'disabled' | 'noFix';

export type LocationResult =
  { readonly status: 'located'; readonly observer: Observer } | { readonly status: LocationFailure };

/** Only `requestPermission` prompts. Any method rejects if the platform's location service fails. */
export interface LocationProvider {
  /** Shows the system's when-in-use prompt, if the user has not answered it for good. */
  requestPermission(): Promise<void>;
  /** Returns the system's cached position at once, whatever its age. */
  getLastKnownLocation(): Promise<LocationResult>;
  /** Returns a new fix, or `noFix` after at most 15 s. */
  getCurrentLocation(): Promise<LocationResult>;
}
