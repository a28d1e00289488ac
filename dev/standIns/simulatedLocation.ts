import type { LocationProvider, LocationResult } from '@/services/location';

/** `pending` never resolves, which shows the loading states. */
export type SimulatedLocationResult = LocationResult | { readonly status: 'pending' };

export interface SimulatedLocation extends LocationProvider {
  /** Overrides both the last known and the current location. Null returns to the base provider. */
  setResult(result: SimulatedLocationResult | null): void;
}

const DENIED_PROVIDER: LocationProvider = {
  requestPermission: async () => {},
  getLastKnownLocation: async () => ({ status: 'denied' }),
  getCurrentLocation: async () => ({ status: 'denied' }),
};

export function createSimulatedLocation(baseProvider = DENIED_PROVIDER): SimulatedLocation {
  let resultOverride: SimulatedLocationResult | null = null;

  async function getResult(getBaseResult: () => Promise<LocationResult>): Promise<LocationResult> {
    if (resultOverride?.status === 'pending') return new Promise<never>(() => {});
    return resultOverride ?? getBaseResult();
  }

  return {
    async requestPermission() {
      if (!resultOverride) await baseProvider.requestPermission();
    },
    getLastKnownLocation: () => getResult(baseProvider.getLastKnownLocation),
    getCurrentLocation: () => getResult(baseProvider.getCurrentLocation),
    setResult(result) {
      resultOverride = result;
    },
  };
}
