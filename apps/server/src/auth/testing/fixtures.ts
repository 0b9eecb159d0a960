import { requestCodeEndpoint, signInEndpoint } from '@daily-routine/domain/accounts/endpoints';
import type { ClientKind } from '@daily-routine/domain/accounts/schemas';
import { createApiCaller } from '../../testing/api-caller';
import { test as serverTest } from '../../testing/fixtures';

export const test = serverTest
  .extend('anonymous', ({ server }) => createApiCaller(server))
  .extend('requestCode', ({ anonymous, runJobs, emailSender }) => async (email: string) => {
    await anonymous.call(requestCodeEndpoint, { body: { email } });
    await runJobs();
    const codeEmail = emailSender.sentEmails.findLast(({ subject }) => subject.includes('code'));
    const code = codeEmail?.text.match(/\b\d{6}\b/)?.[0];
    if (code === undefined) {
      throw new Error(`No code was emailed: email=${email}`);
    }
    return code;
  })
  .extend(
    'submitCode',
    ({ anonymous }) =>
      (email: string, code: string, clientKind: ClientKind = 'phone') =>
        anonymous.send(signInEndpoint, {
          body: { email, code, clientKind, deviceName: 'Test device' },
        }),
  );

export function createWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}
