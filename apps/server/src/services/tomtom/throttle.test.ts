import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MapsUnavailableError } from '../maps-client';
import { createThrottle } from './throttle';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('starts at most requestsPerSecond requests in a second', async () => {
  const throttle = createThrottle(5, 20);
  const startRequest = vi.fn();

  for (let index = 0; index < 10; index += 1) {
    throttle.acquireSlot().then(startRequest);
  }
  await vi.advanceTimersByTimeAsync(999);

  expect(startRequest).toHaveBeenCalledTimes(5);
});

test('rejects a request when the queue is full', async () => {
  const throttle = createThrottle(5, 1);
  throttle.acquireSlot();

  await expect(throttle.acquireSlot()).rejects.toThrow(MapsUnavailableError);
});
