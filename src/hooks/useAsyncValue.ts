import { useEffect, useState } from 'react';

import { useApp } from './useApp';

export type AsyncValue<Value> =
  | { readonly status: 'loading'; readonly value?: undefined }
  | { readonly status: 'failed'; readonly value?: undefined; readonly error: unknown; retry(): void }
  | { readonly status: 'ready'; readonly value: Value };

/**
 * Calls `loadValue` whenever its identity changes, so pass a `useCallback`. The previous value stays until the next
 * one arrives, which keeps a list or image on screen during a refresh.
 */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): AsyncValue<Value> {
  const { logError } = useApp().services;
  const [state, setState] = useState<AsyncValue<Value>>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;

    async function updateState() {
      try {
        const value = await loadValue();
        if (isCurrent) setState({ status: 'ready', value });
      } catch (error) {
        logError('Loading a value for display', error);
        if (isCurrent) setState({ status: 'failed', error, retry: retryLoad });
      }
    }

    function retryLoad() {
      setState({ status: 'loading' });
      void updateState();
    }

    void updateState();
    return () => {
      isCurrent = false;
    };
  }, [loadValue, logError]);

  return state;
}
