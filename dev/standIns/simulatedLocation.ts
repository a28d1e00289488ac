import type { LocationProvider, LocationResult } from '@/services/location';

/** `pending` never resolves, which shows the loading states. */
export type SimulatedLocationResult = LocationResult | { readonly status: 'pending' };

export interface SimulatedLocation extends LocationProvider {
  /** Overrides the result of `getLocation`. Null returns to the base provider. */
  setResult(result: SimulatedLocationResult | null): void;
}

const DENIED_PROVIDER: LocationProvider = {
  requestPermission: async () => {},
  getLocation: async () => ({ status: 'denied' }),
};

export function createSimulatedLocation(baseProvider = DENIED_PROVIDER): SimulatedLocation {
  let resultOverride: SimulatedLocationResult | null = null;

  return {
    requestPermission: baseProvider.requestPermission,
    async getLocation() {
      if (resultOverride?.status === 'pending') return new Promise<never>(() => {});
      return resultOverride ?? baseProvider.getLocation();
    },
    setResult(result) {
      resultOverride = result;
    },
  };
}
