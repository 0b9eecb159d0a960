import type { DemoHousehold } from './demo-households';

export interface SeedDay {
  date: string;
  /** 1 is Monday and 7 is Sunday. */
  weekday: number;
  /** 0 for today. */
  daysAgo: number;
  /** The local `HH:mm`, today, at which the seeded history ends. */
  currentTime: string;
  /** Returns a number in [0, 1) that depends only on `date` and `key`, so that seeding is repeatable. */
  getRandom(key: string): number;
}

export interface SeedEvent {
  /** The local `HH:mm` that the clock shows during `run`. An event that is not due yet is skipped. */
  time: string;
  run(): Promise<unknown>;
}

/** One feature's part of the demo data. */
export interface SeedModule {
  /** Runs once, on the evening before the first day of history. */
  setUp?(demo: DemoHousehold): Promise<void>;
  /**
   * Returns the events of one day, in any order. It also runs for the days between two starts of
   * `npm run dev`, so it finds rows with `demo.getState()` and allows for their having been deleted.
   */
  planDay?(demo: DemoHousehold, day: SeedDay): Promise<SeedEvent[]>;
}
