import Constants from 'expo-constants';

import { createDeviceServices } from '@/services/device/deviceServices';
import { getBackendUrl } from '@dev/backendUrl';
import { DevelopmentApp } from '@dev/DevelopmentApp';
import { createSimulation } from '@dev/simulation';

export async function loadPhoneApp() {
  // On a phone, `localhost` is the phone. `hostUri` names the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const backendUrl = getBackendUrl(hostname);
  const simulation = createSimulation(createDeviceServices(backendUrl));
  return <DevelopmentApp simulation={simulation} backendUrl={backendUrl} hasPanel />;
}
