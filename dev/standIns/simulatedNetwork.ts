import type { Backend } from '@/services/backend';
import type { ConnectionType, NetworkMonitor } from '@/services/network';
import { combineSubscriptions } from '@/services/subscriptions';

import { createEmitter } from './emitter';

export interface SimulatedNetwork extends NetworkMonitor {
  setConnectionType(connectionType: ConnectionType): void;
}

const WIFI_NETWORK: NetworkMonitor = {
  getConnectionType: async () => 'wifi',
  subscribeToConnectionType: () => () => {},
};

/** Returns a monitor that follows `baseNetwork` until `setConnectionType` is called. */
export function createSimulatedNetwork(baseNetwork = WIFI_NETWORK): SimulatedNetwork {
  const changes = createEmitter<ConnectionType>();
  let typeOverride: ConnectionType | null = null;

  return {
    getConnectionType: async () => typeOverride ?? baseNetwork.getConnectionType(),
    subscribeToConnectionType: (listener) =>
      combineSubscriptions(
        changes.subscribe(listener),
        baseNetwork.subscribeToConnectionType((connectionType) => listener(typeOverride ?? connectionType)),
      ),
    setConnectionType(connectionType) {
      typeOverride = connectionType;
      changes.emit(connectionType);
    },
  };
}

/** Returns a backend whose requests fail while `network` reports no connection. */
export function connectThroughNetwork(backend: Backend, network: NetworkMonitor): Backend {
  const isOffline = async () => (await network.getConnectionType()) === 'none';
  return {
    uploadChartPhoto: async (upload, abortSignal) =>
      (await isOffline()) ? { status: 'retryLater' } : backend.uploadChartPhoto(upload, abortSignal),
    sendUsageEvent: async (event) => ((await isOffline()) ? undefined : backend.sendUsageEvent(event)),
    lookUpTimeZone: async (observer) => ((await isOffline()) ? null : backend.lookUpTimeZone(observer)),
  };
}
