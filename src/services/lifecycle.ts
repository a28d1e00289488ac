import type { Unsubscribe } from './subscriptions';

export interface AppLifecycle {
  /** Calls `listener` when the app enters or leaves the background. */
  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
}
