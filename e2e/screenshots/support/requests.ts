import type { Page } from '@playwright/test';

/** Leaves the matching requests unanswered, which holds a loading or saving state. */
export async function holdRequests(page: Page, urlPattern: RegExp): Promise<void> {
  await page.route(urlPattern, () => undefined);
}

export async function failRequests(page: Page, urlPattern: RegExp): Promise<void> {
  await page.route(urlPattern, (route) => route.abort());
}
