import { setTimeout as delay } from 'node:timers/promises';
import * as v from 'valibot';

const INBOX_URL = `http://127.0.0.1:${8025 + Number(process.env.DEV_PORT_OFFSET ?? 0)}`;
const POLL_INTERVAL_MS = 250;
const MAX_POLL_COUNT = 60;

const signInCodesSchema = v.array(v.object({ email: v.string(), code: v.string() }));

/** Returns the latest code that the inbox of `npm run dev` holds for `email`. */
export async function fetchSignInCode(email: string): Promise<string | undefined> {
  const response = await fetch(`${INBOX_URL}/sign-in-codes`);
  const signInCodes = v.parse(signInCodesSchema, await response.json());
  return signInCodes.find((signInCode) => signInCode.email === email)?.code;
}

export async function waitForNewSignInCode(
  email: string,
  previousCode: string | undefined,
): Promise<string> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const code = await fetchSignInCode(email);
    if (code !== undefined && code !== previousCode) {
      return code;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`No new sign-in code arrived: email=${email}, inboxUrl=${INBOX_URL}`);
}
