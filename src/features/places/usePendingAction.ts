import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Returns whether `performAction`, which must not reject, is running, and the function that starts it. `onResult` is
 * called only while the component is mounted on the focused screen, so a slow result cannot act for a user who left.
 */
export function usePendingAction<Args extends unknown[], Result>(
  performAction: (...args: Args) => Promise<Result>,
  onResult: (result: Result) => void,
): [isPending: boolean, startAction: (...args: Args) => void] {
  const navigation = useNavigation();
  const [pendingResult, setPendingResult] = useState<Promise<Result> | null>(null);
  const handleResult = useEffectEvent((result: Result) => {
    setPendingResult(null);
    if (navigation.isFocused()) onResult(result);
  });

  useEffect(() => {
    let isMounted = true;
    void pendingResult?.then((result) => {
      if (isMounted) handleResult(result);
    });
    return () => {
      isMounted = false;
    };
  }, [pendingResult]);

  function startAction(...args: Args) {
    if (!pendingResult) setPendingResult(performAction(...args));
  }

  return [pendingResult !== null, startAction];
}
