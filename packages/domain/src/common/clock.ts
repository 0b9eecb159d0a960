/** The source of the current time. Entry points inject it, so that tests can set the time. */
export interface Clock {
  /** Returns the current instant as an ISO string. */
  getNow(): string;
}

export const systemClock: Clock = { getNow: () => new Date().toISOString() };
