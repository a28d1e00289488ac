import type { Unsubscribe } from './subscriptions';

export interface Clock {
  /** Returns the wall-clock time, which the user can set backwards. */
  getTimeMs(): number;
  /** Returns the IANA identifier of the phone's time zone. */
  getTimeZone(): string;
  /** Calls `listener` at the start of each minute. */
  subscribeToMinutes(listener: () => void): Unsubscribe;
}
