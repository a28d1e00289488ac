import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceClock } from '@/services/device/clock';
import { logError } from '@/services/device/errorLog';
import { createDeviceWidgets } from '@/services/device/widgets';
import type { Widgets } from '@/services/widgets';
import { WIDGET_VIEWS } from '@/widgets/widgetViews';

export function createNativeWidgets(): Widgets {
  return createDeviceWidgets(WIDGET_VIEWS, { clock: deviceClock, logError, storage: AsyncStorage });
}
