import { SECOND_MS } from '@daily-routine/domain/common/dates';
import { MapsUnavailableError } from '../maps-client';

export interface Throttle {
  /** Resolves when a request may start. Rejects with `MapsUnavailableError` if the queue is full. */
  acquireSlot(): Promise<void>;
}

export function createThrottle(requestsPerSecond: number, maxQueueLength: number): Throttle {
  const intervalMs = SECOND_MS / requestsPerSecond;
  let nextSlot = Promise.resolve();
  let queueLength = 0;

  return {
    async acquireSlot() {
      if (queueLength >= maxQueueLength) {
        throw new MapsUnavailableError(`Request queue is full: maxQueueLength=${maxQueueLength}`);
      }
      const slot = nextSlot;
      nextSlot = slot.then(() => new Promise((resolve) => setTimeout(resolve, intervalMs)));
      queueLength += 1;
      await slot;
      queueLength -= 1;
    },
  };
}
