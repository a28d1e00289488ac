import type { BillingFailure } from '@/services/billing';

export interface OutcomeText {
  readonly title: string;
  readonly message: string;
}

export const STORE_FAILURE_TEXT: Record<BillingFailure['status'], OutcomeText> = {
  offline: { title: 'Can’t reach the store', message: 'Check your connection, then try again.' },
  unavailable: {
    title: 'The store is unavailable',
    message: 'Check that this phone is signed in to the store and allows purchases.',
  },
  failed: { title: 'The store had a problem', message: 'Please try again in a moment.' },
};

export const PURCHASE_OUTCOME_TEXT = {
  ...STORE_FAILURE_TEXT,
  cancelled: { title: 'Purchase canceled', message: 'You haven’t been charged.' },
  failed: {
    title: 'The purchase didn’t go through',
    message: 'Try again, or Restore if you were charged.',
  },
} satisfies Record<string, OutcomeText>;

export const RESTORE_OUTCOME_TEXT = {
  ...STORE_FAILURE_TEXT,
  restored: { title: 'Premium restored', message: 'Welcome back. Everything is unlocked.' },
  nothingToRestore: {
    title: 'Nothing to restore',
    message:
      'This store account has no active Premium. If you bought it with another account, switch to that one and try again.',
  },
} satisfies Record<string, OutcomeText>;
