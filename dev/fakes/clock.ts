import type { Clock } from '@daily-routine/domain/common/clock';

type FakeClockState = { mode: 'frozen'; epochMs: number } | { mode: 'running'; offsetMs: number };

export interface FakeClock extends Clock {
  setNow(timestamp: string): void;
  advanceBy(durationMs: number): void;
  getState(): FakeClockState;
  /** Calls `listener` after each explicit change of the time. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

/**
 * Creates a clock that starts at `initialNow`. A `frozen` clock moves only when it is set or
 * advanced; a `running` clock also moves with the system clock.
 */
export function createFakeClock(
  initialNow: string,
  mode: FakeClockState['mode'] = 'frozen',
): FakeClock {
  const listeners = new Set<() => void>();
  let state = createState(mode, parseTimestamp(initialNow));

  function getEpochMs(): number {
    return state.mode === 'frozen' ? state.epochMs : Date.now() + state.offsetMs;
  }

  function setState(nextState: FakeClockState): void {
    state = nextState;
    for (const listener of listeners) {
      listener();
    }
  }

  return {
    getNow: () => new Date(getEpochMs()).toISOString(),
    setNow(timestamp) {
      setState(createState(state.mode, parseTimestamp(timestamp)));
    },
    advanceBy(durationMs) {
      setState(createState(state.mode, getEpochMs() + durationMs));
    },
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createState(mode: FakeClockState['mode'], epochMs: number): FakeClockState {
  return mode === 'frozen' ? { mode, epochMs } : { mode, offsetMs: epochMs - Date.now() };
}

function parseTimestamp(timestamp: string): number {
  const epochMs = Date.parse(timestamp);
  if (Number.isNaN(epochMs)) {
    throw new RangeError(`timestamp must be an ISO string, received ${timestamp}`);
  }
  return epochMs;
}
