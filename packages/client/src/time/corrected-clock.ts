import type { Clock } from '@daily-routine/domain/common/clock';
import {
  addMilliseconds,
  getMillisecondsBetween,
  SECOND_MS,
} from '@daily-routine/domain/common/dates';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JsonStorage } from '../storage/json-storage';

const CORRECTION_KEY = 'clock-correction';
const TOLERANCE_MS = SECOND_MS;

/** `measuredAt` is by the server's clock. */
const correctionSchema = v.object({ offsetMs: v.number(), measuredAt: v.string() });
type Correction = v.InferOutput<typeof correctionSchema>;
const noCorrection: Correction = { offsetMs: 0, measuredAt: '' };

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
  let correction = storage.readValue(CORRECTION_KEY, correctionSchema) ?? noCorrection;
  let isCorrectionStored = true;
  const minuteStore = createStore(() => ({ now: getNow() }));

  function setCorrection(nextCorrection: Correction): void {
    correction = nextCorrection;
    isCorrectionStored = storage.writeValue(CORRECTION_KEY, correction);
  }

  function getNow(): string {
    const deviceNow = deviceClock.getNow();
    const correctedNow = addMilliseconds(deviceNow, correction.offsetMs);
    // It cannot be earlier than the measurement, so a fast clock has been corrected since then.
    if (correctedNow < correction.measuredAt && deviceNow >= correction.measuredAt) {
      setCorrection(noCorrection);
      return deviceNow;
    }
    return correctedNow;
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
    convertToDeviceTime: (timestamp) => addMilliseconds(timestamp, -correction.offsetMs),
    async measureOffset(sendRequest) {
      const sentAt = deviceClock.getNow();
      const response = await sendRequest();
      // The server read its clock between `sentAt` and now, which bounds the true offset.
      const minOffsetMs = getMillisecondsBetween(deviceClock.getNow(), response.serverTime);
      const maxOffsetMs = getMillisecondsBetween(sentAt, response.serverTime);
      const { offsetMs } = correction;
      if (offsetMs < minOffsetMs - TOLERANCE_MS || offsetMs > maxOffsetMs + TOLERANCE_MS) {
        setCorrection({ offsetMs: minOffsetMs, measuredAt: response.serverTime });
        updateMinuteStore();
      } else if (!isCorrectionStored) {
        setCorrection(correction);
      }
      return response;
    },
  };
}

function truncateToMinute(timestamp: string): string {
  return timestamp.slice(0, 'YYYY-MM-DDTHH:mm'.length);
}
