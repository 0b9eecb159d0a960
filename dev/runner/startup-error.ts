/** A failure that the developer can fix. Its one-line message is printed without a stack trace. */
export class StartupError extends Error {}
