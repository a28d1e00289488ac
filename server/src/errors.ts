/** An error whose status and message are sent to the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'HttpError';
  }
}

/** Returns a rejection handler that rethrows with `context` before the cause's message. */
export function rethrowWithContext(context: string): (cause: NodeJS.ErrnoException) => never {
  return (cause) => {
    // The AggregateError of a host with several addresses has a code and an empty message.
    throw new Error(`${context}: ${cause.message || cause.code}`, { cause });
  };
}

/** Prints the message of the error that ended the process, without its stack, and sets the exit code to 1. */
export function reportFatalError(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}
