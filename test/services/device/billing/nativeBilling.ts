import { requireOptionalNativeModule } from 'expo';

import { createStoreBilling } from '@/services/device/billing';
import { createEmitter } from '@dev/standIns/emitter';
import { createFakeServices } from '@test/fakes/fakeServices';

/** Creates the release adapter over `nativeModules`, keyed by name. The test file must mock `expo`. */
export function createNativeBilling(nativeModules: Record<string, object>) {
  jest.mocked(requireOptionalNativeModule).mockImplementation((name) => nativeModules[name] ?? null);
  const services = createFakeServices();
  return { billing: createStoreBilling(services), services };
}

/** Returns an emitter with the `addListener` method of a native module. */
export function createNativeEmitter<Event = void>() {
  const emitter = createEmitter<Event>();
  return {
    ...emitter,
    addListener: (_eventName: string, listener: (event: Event) => void) => ({
      remove: emitter.subscribe(listener),
    }),
  };
}

export function createNativeError(code: string): Error {
  return Object.assign(new Error('The native call was rejected'), { code });
}
