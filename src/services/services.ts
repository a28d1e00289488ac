import type { ReadAssetBytes } from '@/data/assets';

import type { AttitudeSensor } from './attitude';
import type { Backend } from './backend';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { DeviceInfo } from './deviceInfo';
import type { Display } from './display';
import type { LogError } from './errorLog';
import type { Haptics } from './haptics';
import type { Identifiers } from './identifiers';
import type { AppLifecycle } from './lifecycle';
import type { Links } from './links';
import type { LocationProvider } from './location';
import type { NetworkMonitor } from './network';
import type { Notifier } from './notifier';
import type { PhotoDecoder, PhotoFiles, PhotoPicker } from './photos';
import type { ScreenReader } from './screenReader';
import type { Sharing } from './sharing';
import type { KeyValueStorage } from './storage';
import type { Widgets } from './widgets';

/** Everything outside the JavaScript runtime that the app uses. An entry point creates it and passes it to `App`. */
export interface Services {
  readonly attitude: AttitudeSensor;
  readonly backend: Backend;
  readonly billing: Billing;
  readonly clock: Clock;
  readonly deviceInfo: DeviceInfo;
  readonly display: Display;
  readonly haptics: Haptics;
  readonly identifiers: Identifiers;
  readonly lifecycle: AppLifecycle;
  readonly links: Links;
  /** Registers the bundled typefaces and the icon font for React Native text. */
  readonly loadFonts: () => Promise<void>;
  readonly location: LocationProvider;
  readonly logError: LogError;
  readonly network: NetworkMonitor;
  readonly notifier: Notifier;
  readonly photoDecoder: PhotoDecoder;
  readonly photoFiles: PhotoFiles;
  readonly photoPicker: PhotoPicker;
  readonly readAssetBytes: ReadAssetBytes;
  readonly screenReader: ScreenReader;
  readonly sharing: Sharing;
  readonly storage: KeyValueStorage;
  readonly widgets: Widgets;
}
