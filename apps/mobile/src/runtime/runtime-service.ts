import { createRetryLoop, getBackoffDelayMs } from '@daily-routine/client/sync/retry-loop';

/** Work that keeps something outside the app up to date, with or without UI. */
export interface RuntimeService {
  /** Makes one attempt now. Never rejects; a failure is retried with backoff. */
  runNow(): Promise<void>;
  dispose(): void;
}

/** Subscribes `listener` to an event and returns the unsubscribe function. */
type Trigger = (listener: () => void) => () => void;

/** Runs `operation`, one attempt at a time, whenever one of `triggers` fires. */
export function createRuntimeService(
  operation: () => Promise<void>,
  triggers: Trigger[],
): RuntimeService {
  const loop = createRetryLoop({ operation, getRetryDelayMs: getBackoffDelayMs });
  const unsubscribeFunctions = triggers.map((subscribe) => subscribe(() => void loop.runNow()));
  return {
    runNow: loop.runNow,
    dispose() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      loop.dispose();
    },
  };
}
