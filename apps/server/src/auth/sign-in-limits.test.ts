import { requestCodeEndpoint, signInEndpoint } from '@daily-routine/domain/accounts/endpoints';
import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import { expect } from 'vitest';
import type { ApiCaller } from '../testing/api-caller';
import { test } from './testing/fixtures';

const STRANGER_IP = '203.0.113.9';

async function collectStatusCodes(
  count: number,
  send: (index: number) => Promise<{ statusCode: number }>,
) {
  const statusCodes: number[] = [];
  for (let index = 0; index < count; index += 1) {
    statusCodes.push((await send(index)).statusCode);
  }
  return statusCodes;
}

function sendCodeRequest(caller: ApiCaller, email: string, remoteAddress = STRANGER_IP) {
  return caller.send(requestCodeEndpoint, { body: { email }, remoteAddress });
}

function sendGuess(caller: ApiCaller, email: string) {
  const body = { email, code: '000000', clientKind: 'phone', deviceName: 'Test device' };
  return caller.send(signInEndpoint, { body, remoteAddress: STRANGER_IP });
}

test('the sixth code request for an address is refused', async ({ anonymous }) => {
  const statusCodes = await collectStatusCodes(6, () =>
    sendCodeRequest(anonymous, 'a@example.org'),
  );

  expect(statusCodes).toEqual([200, 200, 200, 200, 200, 429]);
});

test('code requests are accepted again after 15 minutes', async ({ anonymous, clock }) => {
  await collectStatusCodes(6, () => sendCodeRequest(anonymous, 'a@example.org'));
  clock.advanceBy(15 * MINUTE_MS);

  expect((await sendCodeRequest(anonymous, 'a@example.org')).statusCode).toBe(200);
});

test('an address gets 30 codes an hour from all IP addresses together', async ({ anonymous }) => {
  const statusCodes = await collectStatusCodes(31, (index) =>
    sendCodeRequest(anonymous, 'a@example.org', `203.0.113.${index}`),
  );

  expect(statusCodes.indexOf(429)).toBe(30);
});

test('the eleventh guess for an address is refused', async ({ anonymous }) => {
  const statusCodes = await collectStatusCodes(11, () => sendGuess(anonymous, 'a@example.org'));

  expect(statusCodes.indexOf(429)).toBe(10);
});

test('a stranger who floods an address does not lock its owner out', async ({
  household,
  anonymous,
  requestCode,
  submitCode,
}) => {
  const { email } = household.parent;
  await collectStatusCodes(40, () => sendCodeRequest(anonymous, email));
  await collectStatusCodes(20, () => sendGuess(anonymous, email));
  const code = await requestCode(email);
  await collectStatusCodes(20, () => sendGuess(anonymous, email));

  expect((await submitCode(email, code)).statusCode).toBe(200);
});

test('signing in resets the limits', async ({ household, requestCode, submitCode }) => {
  const { email } = household.parent;

  const statusCodes = await collectStatusCodes(11, async () =>
    submitCode(email, await requestCode(email)),
  );

  expect(new Set(statusCodes)).toEqual(new Set([200]));
});

test("a school's IP address can request 300 codes in a minute", async ({ anonymous }) => {
  const responses = await Promise.all(
    Array.from({ length: 301 }, (_, index) =>
      sendCodeRequest(anonymous, `pupil-${index}@example.org`),
    ),
  );

  expect(responses.filter((response) => response.statusCode === 200)).toHaveLength(300);
});
