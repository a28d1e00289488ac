/** Runs `generator`, yielding `transform` of each value that it yields, and returns its result. */
export function* mapYields<Input, Output, Result>(
  generator: Generator<Input, Result>,
  transform: (value: Input) => Output,
): Generator<Output, Result> {
  let step = generator.next();
  while (!step.done) {
    yield transform(step.value);
    step = generator.next();
  }
  return step.value;
}
