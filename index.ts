import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createStoreBilling } from '@/services/device/billing';
import { createDeviceServices } from '@/services/device/deviceServices';
import { keepSplashScreenVisible } from '@/services/device/display';
import type { Services } from '@/services/services';

const deviceServices = createDeviceServices(process.env.EXPO_PUBLIC_API_URL ?? '');
const services: Services = { ...deviceServices, billing: createStoreBilling(deviceServices) };

keepSplashScreenVisible();
registerRootComponent(() => createElement(App, { services }));
