/** Resumes `generator` until it returns, and returns its result. `onYield` receives each yielded value. */
export function runToCompletion<Value, Result>(
  generator: Generator<Value, Result>,
  onYield?: (value: Value) => void,
): Result {
  let step = generator.next();
  while (!step.done) {
    onYield?.(step.value);
    step = generator.next();
  }
  return step.value;
}
