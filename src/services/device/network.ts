import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

import type { ConnectionType, NetworkMonitor } from '@/services/network';

function classifyConnection({ isConnected, type }: NetworkState): ConnectionType {
  if (!isConnected) return 'none';
  return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET ? 'wifi' : 'cellular';
}

export const deviceNetwork: NetworkMonitor = {
  getConnectionType: async () => classifyConnection(await getNetworkStateAsync()),
  subscribeToConnectionType(listener) {
    const subscription = addNetworkStateListener((state) => listener(classifyConnection(state)));
    return () => subscription.remove();
  },
};
