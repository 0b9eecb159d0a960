const MAX_BACKOFF_MS = 30_000;

export interface RetryLoop {
  /**
   * Runs the operation now, or once more after the attempt in flight. Resolves when that attempt
   * has ended, and never rejects.
   */
  runNow(): Promise<void>;
  dispose(): void;
}

interface RetryLoopOptions {
  /** A rejection schedules a retry. */
  operation(): Promise<void>;
  getRetryDelayMs(failureCount: number): number;
}

/** Doubles from 1 s to 30 s. Jitter keeps clients from all returning at once after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(MAX_BACKOFF_MS, 500 * 2 ** failureCount) * (1 - Math.random() / 2);
}

/** Runs `operation` with at most one attempt in flight, and retries it until it succeeds. */
export function createRetryLoop({ operation, getRetryDelayMs }: RetryLoopOptions): RetryLoop {
  let activeRun: Promise<void> | null = null;
  let isRunRequested = false;
  let isDisposed = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runRequestedAttempts(): Promise<void> {
    while (isRunRequested && !isDisposed) {
      isRunRequested = false;
      try {
        await operation();
        failureCount = 0;
      } catch {
        failureCount += 1;
      }
    }
    activeRun = null;
    if (failureCount > 0 && !isDisposed) {
      retryTimer = setTimeout(() => void runNow(), getRetryDelayMs(failureCount));
    }
  }

  function runNow(): Promise<void> {
    clearTimeout(retryTimer);
    isRunRequested = true;
    // Starting in a microtask lets the writes of one event share a request.
    activeRun ??= Promise.resolve().then(runRequestedAttempts);
    return activeRun;
  }

  return {
    runNow,
    dispose() {
      isDisposed = true;
      clearTimeout(retryTimer);
    },
  };
}
