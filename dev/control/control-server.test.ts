import { test as baseTest, expect, vi } from 'vitest';
import { createFakeClock } from '../fakes/clock';
import { createFakePushSender } from '../fakes/services/fake-push-sender';
import { startSmtpInbox } from '../inbox/smtp-inbox';
import { createControlServer } from './control-server';

const test = baseTest
  .extend('runCronJobs', () => vi.fn(() => Promise.resolve()))
  .extend('server', async ({ runCronJobs }, { onCleanup }) => {
    const clock = createFakeClock('2027-01-11T07:00:00.000Z');
    const inbox = await startSmtpInbox(clock);
    onCleanup(inbox.close);
    return createControlServer({
      apiUrl: '',
      portalUrl: '',
      clock,
      inbox,
      pushSender: createFakePushSender(),
      runCronJobs,
    });
  });

test('setting the clock runs the cron jobs', async ({ server, runCronJobs }) => {
  await server.inject({ method: 'POST', url: '/clock', body: { now: '2027-01-12T07:00:00.000Z' } });

  expect(runCronJobs).toHaveBeenCalledOnce();
});

test('an invalid time is refused', async ({ server }) => {
  const response = await server.inject({ method: 'POST', url: '/clock', body: { now: 'noon' } });

  expect(response.statusCode).toBe(400);
});

test('a page from another site is refused', async ({ server }) => {
  const response = await server.inject({ url: '/', headers: { origin: 'https://example.org' } });

  expect(response.statusCode).toBe(403);
});
