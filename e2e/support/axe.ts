import type { Locator } from '@playwright/test';
import axeCore from 'axe-core';

/** The global that `axeCore.source` defines in the page. */
declare const axe: typeof axeCore;

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const COLOR_RULE_IDS = ['color-contrast', 'link-in-text-block'];

/**
 * Lists the WCAG 2.2 AA violations within `scope`, in both themes. Only colours differ between the
 * themes, so the second scan runs only the colour rules. The page stays in the second theme.
 */
export async function listViolations(scope: Locator): Promise<string[]> {
  const page = scope.page();
  if (await page.evaluate(() => typeof axe === 'undefined')) {
    await page.evaluate(axeCore.source);
  }
  const firstTheme = await page.locator('html').getAttribute('data-mantine-color-scheme');
  const firstViolations = await runRules(scope, WCAG_22_AA_TAGS);

  const secondTheme = firstTheme === 'dark' ? 'light' : 'dark';
  await page.emulateMedia({ colorScheme: secondTheme });
  await page.locator(`html[data-mantine-color-scheme=${secondTheme}]`).waitFor();
  const secondViolations = await runRules(scope, COLOR_RULE_IDS);

  return [
    ...firstViolations.map((violation) => `${firstTheme}: ${violation}`),
    ...secondViolations.map((violation) => `${secondTheme}: ${violation}`),
  ];
}

function runRules(scope: Locator, tagsOrRuleIds: string[]): Promise<string[]> {
  return scope.evaluate(async (element, runOnly) => {
    // A colour that is part of the way through a transition would be measured.
    for (const animation of document.getAnimations()) {
      animation.cancel();
    }
    const { violations } = await axe.run(element, {
      runOnly,
      resultTypes: ['violations'],
      preload: false,
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
  }, tagsOrRuleIds);
}
