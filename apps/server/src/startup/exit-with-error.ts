function getErrorMessage(error: unknown): string {
  // A host name with several addresses fails with an AggregateError, whose own message is empty.
  if (error instanceof AggregateError) {
    return getErrorMessage(error.errors[0]);
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause === undefined
    ? error.message
    : `${error.message}: ${getErrorMessage(error.cause)}`;
}

/** Ends a command with one line that an operator can act on, instead of a stack trace. */
export function exitWithError(summary: string, error: unknown): never {
  console.error(`${summary}: ${getErrorMessage(error)}`);
  process.exit(1);
}
