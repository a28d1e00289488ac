import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Returns whether `performAction` is running, and the function that starts it. `onResult` is not called after the
 * component unmounts, so a slow result cannot navigate or select for a user who has left. `performAction` must not reject.
 */
export function usePendingAction<Args extends unknown[], Result>(
  performAction: (...args: Args) => Promise<Result>,
  onResult: (result: Result) => void,
): [isPending: boolean, startAction: (...args: Args) => void] {
  const [pendingResult, setPendingResult] = useState<Promise<Result> | null>(null);
  const handleResult = useEffectEvent(onResult);

  useEffect(() => {
    let isMounted = true;
    void pendingResult?.then((result) => {
      if (!isMounted) return;
      setPendingResult(null);
      handleResult(result);
    });
    return () => {
      isMounted = false;
    };
  }, [pendingResult]);

  return [pendingResult !== null, (...args) => setPendingResult(pendingResult ?? performAction(...args))];
}
