import { createStore, type StoreApi } from 'zustand';

import type { WidgetEntry } from '@/core/widgets/widgetSchema';

export interface WidgetState {
  /** The entries that the widgets have. Null until the first update after launch succeeds. */
  readonly entries: readonly WidgetEntry[] | null;
  readonly hasUpdateFailed: boolean;
  readonly retryCount: number;
  retryUpdate(): void;
}

export function createWidgetStore(): StoreApi<WidgetState> {
  return createStore<WidgetState>((set) => ({
    entries: null,
    hasUpdateFailed: false,
    retryCount: 0,
    retryUpdate: () => set(({ retryCount }) => ({ retryCount: retryCount + 1, hasUpdateFailed: false })),
  }));
}
