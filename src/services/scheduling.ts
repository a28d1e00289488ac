/**
 * Lets pending frames and touches run. Await it between the slices of a long computation. On a phone it resolves
 * with the next display frame, and on Android not before the app is in the foreground.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
