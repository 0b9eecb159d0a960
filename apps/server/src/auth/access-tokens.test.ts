import { createFakeClock } from '@daily-routine/dev/fakes/clock';
import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import { expect, test } from 'vitest';
import { UnauthorizedError } from '../http/errors';
import { createAccessTokens } from './access-tokens';

test('a token that has been verified before still expires after 15 minutes', async () => {
  const clock = createFakeClock('2027-01-11T10:00:00.000Z');
  const accessTokens = await createAccessTokens('a-secret-that-only-the-tests-use', clock);
  const accessToken = await accessTokens.sign({ userId: 'user', sessionId: 'session' });
  await accessTokens.verify(accessToken);

  clock.advanceBy(15 * MINUTE_MS);

  await expect(accessTokens.verify(accessToken)).rejects.toThrow(UnauthorizedError);
});
