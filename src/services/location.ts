import type { Observer } from '@/core/astronomy/coordinates';

/** `disabled` means that location services are off; `noFix` that no position arrived before the timeout. */
export type LocationFailure = 'denied' | 'disabled' | 'noFix';

export type LocationResult =
  { readonly status: 'located'; readonly observer: Observer } | { readonly status: LocationFailure };

export interface LocationProvider {
  /** Shows the system's when-in-use prompt, if the user has not answered it for good. */
  requestPermission(): Promise<void>;
  /** Returns a new fix or, after a timeout, the last known one. It never prompts. */
  getLocation(): Promise<LocationResult>;
}
