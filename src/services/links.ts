import type { Unsubscribe } from './subscriptions';

export interface Links {
  /** Opens `url` in another app. Rejects if no app handles it. */
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  /** Returns the deep link that launched the app, or null. */
  getLaunchUrl(): Promise<string | null>;
  /** Calls `listener` with each deep link that arrives while the app runs. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
}
