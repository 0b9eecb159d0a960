import { expect, type Page } from '@playwright/test';
import type { DevServer } from '../../../dev/server';
import { captureVariants, createVariants } from './capture';

const variants = createVariants({ width: 720, height: 560 }, { width: 360, height: 560 });

/** Captures the emails that the server has sent. `subjects` maps each state name to its subject. */
export async function captureEmails(
  page: Page,
  { inbox }: DevServer,
  subjects: Record<string, RegExp>,
): Promise<void> {
  for (const [stateName, subject] of Object.entries(subjects)) {
    const findHtml = (): string =>
      inbox.listEmails().find((email) => subject.test(email.subject))?.html ?? '';
    await expect.poll(findHtml, `an email with the subject ${subject}`).not.toBe('');
    await page.setContent(findHtml());
    await captureVariants(page, stateName, { variants, isFullPage: true });
  }
}
