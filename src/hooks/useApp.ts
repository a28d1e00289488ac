import { createContext, use } from 'react';
import { type ExtractState, type StoreApi, useStore } from 'zustand';

import type { SharedDrawing } from '@/drawing/sharedDrawing';
import type { AppModel } from '@/state/appModel';

export interface AppContextValue extends AppModel {
  readonly drawing: SharedDrawing;
}

type States = { [Name in keyof AppModel['stores']]: ExtractState<AppModel['stores'][Name]> };

export const AppContext = createContext<AppContextValue | null>(null);

/** Returns the services, bundled data and stores. The value never changes, so this hook causes no render. */
export function useApp(): AppContextValue {
  const app = use(AppContext);
  if (!app) throw new Error('useApp must be called below AppContext');
  return app;
}

/** Subscribes to the part of the store `storeName` that `selector` returns. */
export function useAppStore<Name extends keyof States, Selection>(
  storeName: Name,
  selector: (state: States[Name]) => Selection,
): Selection {
  const stores: { [Key in keyof States]: StoreApi<States[Key]> } = useApp().stores;
  const store: StoreApi<States[Name]> = stores[storeName];
  return useStore(store, selector);
}
