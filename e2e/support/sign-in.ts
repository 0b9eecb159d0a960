import { expect, type Locator, type Page } from '@playwright/test';
import { listSignInCodes } from '../../dev/inbox/sign-in-codes';
import type { DevServer } from '../../dev/server';

/** These helpers work in both the portal and the phone app. */
export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: /^Email/ }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
}

export function getCodeInput(page: Page): Locator {
  return page.getByRole('textbox', { name: /code$/i });
}

/** Runs `requestCode`, and returns the code in the next sign-in email to `email`. */
export async function captureCode(
  { inbox }: Pick<DevServer, 'inbox'>,
  email: string,
  requestCode: () => Promise<void>,
): Promise<string> {
  const previousEmails = inbox.listEmails();
  function findCode(): string {
    const newEmails = inbox.listEmails().filter((candidate) => !previousEmails.includes(candidate));
    return listSignInCodes(newEmails).find((signInCode) => signInCode.email === email)?.code ?? '';
  }

  await requestCode();
  await expect.poll(findCode, `a sign-in email to ${email}`).not.toBe('');
  return findCode();
}

/** Signs in through the real screens, with the code from the real email. */
export async function signIn(
  page: Page,
  server: Pick<DevServer, 'inbox'>,
  email: string,
): Promise<void> {
  const code = await captureCode(server, email, () => submitEmail(page, email));
  await getCodeInput(page).fill(code);
}
