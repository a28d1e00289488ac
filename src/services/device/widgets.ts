import { Platform } from 'react-native';

import type { Widgets } from '@/services/widgets';

import {
  type AndroidWidgetServices,
  type AndroidWidgetView,
  createAndroidWidgets,
} from './widgets/androidWidgets';
import { createIosWidgets, type IosWidgetView } from './widgets/iosWidgets';

/** Each library imports as a no-op on the other platform. Neither has its native module in Expo Go. */
export function createDeviceWidgets<IosProps extends object>(
  views: { readonly ios: IosWidgetView<IosProps>; readonly android: AndroidWidgetView },
  services: AndroidWidgetServices,
): Widgets {
  return Platform.OS === 'ios' ? createIosWidgets(views.ios) : createAndroidWidgets(views.android, services);
}
