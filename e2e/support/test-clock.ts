import type { Clock } from '@daily-routine/domain/common/clock';
import {
  addMilliseconds,
  DAY_MS,
  getMillisecondsBetween,
} from '@daily-routine/domain/common/dates';
import type { DevServer } from '../../dev/server';
import type { BrowserPages } from './browser-pages';

/** Moves the server and every page together. Due timers fire once, and every cron job runs. */
export interface TestClock extends Clock {
  setNow(timestamp: string): Promise<void>;
  advanceBy(durationMs: number): Promise<void>;
}

export function createTestClock({ clock, apiServer }: DevServer, pages: BrowserPages): TestClock {
  async function setNow(timestamp: string): Promise<void> {
    // `fastForward` accepts neither a negative duration nor one above 2^31 ms.
    const timerAdvanceMs = Math.min(
      DAY_MS,
      Math.max(0, getMillisecondsBetween(clock.getNow(), timestamp)),
    );
    clock.setNow(timestamp);
    await Promise.all(
      pages.listContexts().map(async (context) => {
        await context.clock.setSystemTime(addMilliseconds(timestamp, -timerAdvanceMs));
        await context.clock.fastForward(timerAdvanceMs);
      }),
    );
    await apiServer.jobRunner.runCronJobs();
  }

  return {
    getNow: clock.getNow,
    setNow,
    advanceBy: (durationMs) => setNow(addMilliseconds(clock.getNow(), durationMs)),
  };
}
