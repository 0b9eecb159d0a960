import type { ClientKind, Role } from '@daily-routine/domain/accounts/schemas';
import type { ServerContext } from '../context';
import { ForbiddenError, HttpError } from '../http/errors';
import { createSession } from './session-lifecycle';
import { deleteCodesForUser, verifyCode, type CodeAttempt } from './sign-in-codes';

export interface SignInAttempt extends CodeAttempt {
  clientKind: ClientKind;
  deviceName: string;
}

/** Uses up a valid code to create a session. A code that is entered in the wrong client stays valid. */
export async function exchangeCodeForSession(
  context: ServerContext,
  { clientKind, deviceName, ...codeAttempt }: SignInAttempt,
): Promise<{ userId: string; sessionId: string; refreshToken: string }> {
  const session = await context.database.transaction().execute(async (transaction) => {
    const user = await verifyCode(context, transaction, codeAttempt);
    if (user === null) {
      // Throwing here would roll back the count of failed attempts.
      return null;
    }
    const { userId, role } = user;
    requireSuitableClient(role, clientKind);
    await deleteCodesForUser(transaction, userId);
    const now = context.clock.getNow();
    return {
      userId,
      ...(await createSession(transaction, { userId, clientKind, deviceName }, now)),
    };
  });

  if (session === null) {
    throw new HttpError(400, 'invalid_code', 'That code is wrong or has expired.', 'code');
  }
  return session;
}

function requireSuitableClient(role: Role, clientKind: ClientKind): void {
  if (role === 'child' && clientKind === 'portal') {
    throw new ForbiddenError('A child signs in with clientKind=phone.', 'use_phone_app');
  }
  if (role === 'admin' && clientKind === 'phone') {
    throw new ForbiddenError('An administrator signs in with clientKind=portal.', 'use_portal');
  }
}
