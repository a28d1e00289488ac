/** Returns a function that calls `load` once and shares its result. After a rejection, the next call loads again. */
export function memoizeLoad<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let pendingValue: Promise<Value> | null = null;
  return () => {
    pendingValue ??= load().catch((error: unknown) => {
      pendingValue = null;
      throw error;
    });
    return pendingValue;
  };
}
