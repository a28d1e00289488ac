import Constants from 'expo-constants';
import { NativeModules } from 'react-native';

import { createDeviceServices } from '@/services/device/deviceServices';
import type { Widgets } from '@/services/widgets';
import { getBackendUrl } from '@dev/backendUrl';
import { DevelopmentApp } from '@dev/DevelopmentApp';
import { createSimulation } from '@dev/simulation';

/** Returns the computer that serves the bundle; `localhost` would be the phone. Only Expo Go has `hostUri`. */
function getBundlerHostname(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  return new URL(hostUri ? `http://${hostUri}` : NativeModules.SourceCode.getConstants().scriptURL).hostname;
}

export async function loadPhoneApp(widgets: Widgets) {
  const backendUrl = getBackendUrl(getBundlerHostname());
  const simulation = createSimulation({ ...createDeviceServices(backendUrl), widgets });
  return <DevelopmentApp simulation={simulation} backendUrl={backendUrl} hasPanel />;
}
