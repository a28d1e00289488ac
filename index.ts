import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createStoreBilling } from '@/services/device/billing';
import { createDeviceServices } from '@/services/device/deviceServices';
import { keepSplashScreenVisible } from '@/services/device/display';
import { createDeviceWidgets } from '@/services/device/widgets';
import type { Services } from '@/services/services';
import { WIDGET_VIEWS } from '@/widgets/widgetViews';

const deviceServices = createDeviceServices(process.env.EXPO_PUBLIC_API_URL ?? '');
const services: Services = {
  ...deviceServices,
  billing: createStoreBilling(deviceServices),
  widgets: createDeviceWidgets(WIDGET_VIEWS, deviceServices),
};

keepSplashScreenVisible();
registerRootComponent(() => createElement(App, { services }));
