export function printJsonLine(value: unknown): void {
  process.stdout.write(`${JSON.stringify(value)}\n`);
}

/** Prints the message of `error` on standard error, and sets the exit code to 1. */
export function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

/** Runs `main` with the command's arguments, and reports a rejection. */
export function runCommand(main: (commandArguments: string[]) => Promise<void>): void {
  main(process.argv.slice(2)).catch(reportFailure);
}
