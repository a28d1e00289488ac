import { isRunningInExpoGo } from 'expo';

import type { Widgets } from '@/services/widgets';
import { createRecordingWidgets } from '@dev/standIns/recordingWidgets';

import type * as NativeWidgets from './nativeWidgets';

/** Returns the device's widgets in a development build, and a stand-in in Expo Go. */
export function createPhoneWidgets(): Widgets {
  if (isRunningInExpoGo()) return createRecordingWidgets();
  // A static import throws in Expo Go, and `import()` would register Android's headless task after it starts.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { createNativeWidgets }: typeof NativeWidgets = require('./nativeWidgets');
  return createNativeWidgets();
}
