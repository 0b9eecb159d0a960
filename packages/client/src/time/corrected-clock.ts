import type { Clock } from '@daily-routine/domain/common/clock';
import {
  addMilliseconds,
  getMillisecondsBetween,
  SECOND_MS,
} from '@daily-routine/domain/common/dates';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JsonStorage } from '../storage/json-storage';

const OFFSET_KEY = 'clock-offset';
const TOLERANCE_MS = SECOND_MS;

/** The device's clock, corrected by its last measured offset from the server's. */
export interface CorrectedClock extends Clock {
  /** Holds the current time, and changes only when the minute does. */
  minuteStore: StoreApi<{ now: string }>;
  updateMinuteStore(): void;
  /** Converts a corrected instant to the device's clock, which the operating system schedules by. */
  convertToDeviceTime(timestamp: string): string;
  /** Sends a request and corrects the offset from the `serverTime` of its response. */
  measureOffset<Response extends { serverTime: string }>(
    sendRequest: () => Promise<Response>,
  ): Promise<Response>;
}

export function createCorrectedClock(deviceClock: Clock, storage: JsonStorage): CorrectedClock {
  let offsetMs = storage.readValue(OFFSET_KEY, v.number()) ?? 0;
  const minuteStore = createStore(() => ({ now: getNow() }));

  function getNow(): string {
    return addMilliseconds(deviceClock.getNow(), offsetMs);
  }

  function updateMinuteStore(): void {
    const now = getNow();
    if (truncateToMinute(now) !== truncateToMinute(minuteStore.getState().now)) {
      minuteStore.setState({ now });
    }
  }

  return {
    getNow,
    minuteStore,
    updateMinuteStore,
    convertToDeviceTime: (timestamp) => addMilliseconds(timestamp, -offsetMs),
    async measureOffset(sendRequest) {
      const sentAt = deviceClock.getNow();
      const response = await sendRequest();
      // The server read its clock between `sentAt` and now, which bounds the true offset.
      const minOffsetMs = getMillisecondsBetween(deviceClock.getNow(), response.serverTime);
      const maxOffsetMs = getMillisecondsBetween(sentAt, response.serverTime);
      if (offsetMs < minOffsetMs - TOLERANCE_MS || offsetMs > maxOffsetMs + TOLERANCE_MS) {
        offsetMs = minOffsetMs;
        storage.writeValue(OFFSET_KEY, offsetMs);
        updateMinuteStore();
      }
      return response;
    },
  };
}

function truncateToMinute(timestamp: string): string {
  return timestamp.slice(0, 'YYYY-MM-DDTHH:mm'.length);
}
