import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import { shallow } from 'zustand/shallow';

import type { ConnectionType, NetworkMonitor } from '@/services/network';

function classifyConnection({ isConnected, type }: NetworkState): ConnectionType {
  if (!isConnected) return 'none';
  return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET ? 'wifi' : 'cellular';
}

export const deviceNetwork: NetworkMonitor = {
  getConnectionType: async () => classifyConnection(await getNetworkStateAsync()),
  subscribeToConnectionType(listener) {
    let previousState: NetworkState | undefined;
    // Android repeats the same state whenever the signal strength changes.
    const subscription = addNetworkStateListener((state) => {
      if (shallow(state, previousState)) return;
      previousState = state;
      listener(classifyConnection(state));
    });
    return () => subscription.remove();
  },
};
