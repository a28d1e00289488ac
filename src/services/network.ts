import type { Unsubscribe } from './subscriptions';

/** `wifi` includes Ethernet. `cellular` includes every connection that may be metered. */
export type ConnectionType = 'none' | 'cellular' | 'wifi';

export interface NetworkMonitor {
  getConnectionType(): Promise<ConnectionType>;
  subscribeToConnectionType(listener: (connectionType: ConnectionType) => void): Unsubscribe;
}
