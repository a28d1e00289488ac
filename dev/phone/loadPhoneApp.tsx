import Constants from 'expo-constants';

import { createDeviceServices } from '@/services/device/deviceServices';
import type { Widgets } from '@/services/widgets';
import { getBackendUrl } from '@dev/backendUrl';
import { DevelopmentApp } from '@dev/DevelopmentApp';
import { createSimulation } from '@dev/simulation';

export async function loadPhoneApp(widgets: Widgets) {
  // On a phone, `localhost` is the phone. `hostUri` names the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const backendUrl = getBackendUrl(hostname);
  const services = { ...createDeviceServices(backendUrl), widgets };
  const simulation = createSimulation(services);
  return <DevelopmentApp simulation={simulation} backendUrl={backendUrl} hasPanel />;
}
