import { by, element, waitFor } from 'detox';
import { fetchSignInCode, waitForNewSignInCode } from './dev-inbox';

const VISIBILITY_TIMEOUT_MS = 15_000;
const ONBOARDING_PAGE_COUNT = 5;

export async function waitForText(text: string | RegExp): Promise<void> {
  await waitFor(element(by.text(text)))
    .toBeVisible()
    .withTimeout(VISIBILITY_TIMEOUT_MS);
}

export async function tapText(text: string): Promise<void> {
  await waitForText(text);
  await element(by.text(text)).tap();
}

export async function openTab(name: string): Promise<void> {
  const tab = element(by.id(`tab-${name}`));
  await waitFor(tab).toBeVisible().withTimeout(VISIBILITY_TIMEOUT_MS);
  await tab.tap();
}

export async function enterPin(digits: string): Promise<void> {
  await waitForText('Parent enters PIN');
  for (const digit of digits) {
    await element(by.text(digit).withAncestor(by.id('pin-pad'))).tap();
  }
}

export async function signIn(email: string): Promise<void> {
  const previousCode = await fetchSignInCode(email);
  await waitForText('Send me a code');
  await element(by.id('email-input')).replaceText(email);
  await tapText('Send me a code');

  const code = await waitForNewSignInCode(email, previousCode);
  // The input is transparent, so it never counts as visible. Its last digit submits the form.
  const codeInput = element(by.id('code-input'));
  await waitFor(codeInput).toExist().withTimeout(VISIBILITY_TIMEOUT_MS);
  await codeInput.replaceText(code);
}

/** Requires the notification and location permissions, which the pages would otherwise request. */
export async function completeOnboarding(): Promise<void> {
  for (let pageNumber = 1; pageNumber < ONBOARDING_PAGE_COUNT; pageNumber += 1) {
    await tapText('Next');
  }
  await tapText('See my day');
}
