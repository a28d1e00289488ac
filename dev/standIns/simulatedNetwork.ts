import type { ConnectionType, NetworkMonitor } from '@/services/network';

import { createEmitter } from './emitter';

export interface SimulatedNetwork extends NetworkMonitor {
  setConnectionType(connectionType: ConnectionType): void;
}

export function createSimulatedNetwork(): SimulatedNetwork {
  const changes = createEmitter<ConnectionType>();
  let currentType: ConnectionType = 'wifi';

  return {
    getConnectionType: async () => currentType,
    subscribeToConnectionType: changes.subscribe,
    setConnectionType(connectionType) {
      currentType = connectionType;
      changes.emit(connectionType);
    },
  };
}
