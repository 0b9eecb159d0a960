import type { SignInCode } from '../control/protocol';
import type { ReceivedEmail } from './smtp-inbox';

/** Extracts the latest sign-in code of each recipient from `emails`, which are newest first. */
export function listSignInCodes(emails: ReceivedEmail[]): SignInCode[] {
  const signInCodes: SignInCode[] = [];
  for (const { to, subject, text } of emails) {
    const code = /\bcode\b/i.test(subject) ? /\b\d{6}\b/.exec(text)?.[0] : undefined;
    if (code !== undefined && !signInCodes.some(({ email }) => email === to)) {
      signInCodes.push({ email: to, code });
    }
  }
  return signInCodes;
}
