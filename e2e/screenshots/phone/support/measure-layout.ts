import type { Page } from '@playwright/test';

/** Returns the height of the content that is scrolled out of view in the top sheet or screen. */
export function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const hiddenHeights = [...root.querySelectorAll('div')]
      .filter((element) => element.scrollHeight > element.clientHeight)
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => element.closest('[aria-hidden=true]') === null)
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });
}

/** Lists the words that are split across lines or extend past the right edge of the screen. */
export function listBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const textNodes = [...document.querySelectorAll('[dir=auto]:not([aria-hidden=true] *)')]
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node instanceof Text);

    return textNodes.flatMap((node) =>
      [...node.data.matchAll(/[\p{L}\d]+/gu)].flatMap(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
        return lineCount > 1 || range.getBoundingClientRect().right > innerWidth ? word : [];
      }),
    );
  });
}
