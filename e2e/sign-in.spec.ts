import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { captureCode, getCodeInput, signIn, submitEmail } from './support/sign-in';

const INVALID_CODE_MESSAGE = 'That code is wrong or has expired.';

for (const clientKind of ['portal', 'phone']) {
  const clientTest = test.extend<{ signInPage: Page; email: string }>({
    signInPage: async ({ openPortal, openPhone }, use) =>
      use(await (clientKind === 'portal' ? openPortal(null) : openPhone(null))),
    email: ({ household }, use) => use(household.parent.email),
  });
  const navigationRole = clientKind === 'portal' ? 'link' : 'tab';

  clientTest.describe(clientKind, () => {
    clientTest('the emailed code signs a parent in', async ({ signInPage, server, email }) => {
      await signIn(signInPage, server, email);

      await expect(signInPage.getByRole(navigationRole, { name: 'Dashboard' })).toBeVisible();
    });

    clientTest('a wrong code is refused', async ({ signInPage, server, email }) => {
      const code = await captureCode(server, email, () => submitEmail(signInPage, email));

      await getCodeInput(signInPage).fill(code === '000000' ? '111111' : '000000');

      await expect(signInPage.getByText(INVALID_CODE_MESSAGE)).toBeVisible();
    });

    clientTest('a resent code signs a parent in', async ({ signInPage, server, email, clock }) => {
      await captureCode(server, email, () => submitEmail(signInPage, email));
      await getCodeInput(signInPage).waitFor();
      await clock.advanceBy(MINUTE_MS);

      const code = await captureCode(server, email, () =>
        signInPage.getByRole('button', { name: 'Send a new code', exact: true }).click(),
      );
      await getCodeInput(signInPage).fill(code);

      await expect(signInPage.getByRole(navigationRole, { name: 'Dashboard' })).toBeVisible();
    });

    clientTest('an unreachable server is reported', async ({ signInPage, email }) => {
      await signInPage.getByRole('button', { name: 'Send me a code' }).waitFor();
      await signInPage.route('**/api/**', (route) => route.abort());

      await submitEmail(signInPage, email);

      await expect(signInPage.getByText("Can't sign in right now.")).toBeVisible();
    });
  });
}

test('a child in the portal is sent to the app', async ({ openPortal, server, household }) => {
  const portal = await openPortal(null);

  await signIn(portal, server, household.child.email);

  await expect(portal.getByText('Sign in with the Daily Routine app on your phone.')).toBeVisible();
});

test('an administrator in the app is sent to the portal', async ({ openPhone, server, admin }) => {
  const phone = await openPhone(null);

  await signIn(phone, server, admin.email);

  await expect(
    phone.getByText('Administrators sign in on the Daily Routine website.'),
  ).toBeVisible();
});
