import { test as baseTest } from '../../../support/fixtures';
import type { OpenPhone } from '../../../support/phone';
import { createScreenshotPhone, type Display, type ScreenshotPhone } from './screenshot-phone';

const standardViewport = { width: 390, height: 844 };

const standardDisplay: Display = {
  textSize: 'standard',
  variants: [
    { name: '390-light', viewport: standardViewport, colorScheme: 'light' },
    { name: '390-dark', viewport: standardViewport, colorScheme: 'dark' },
  ],
};

const largestTextDisplay: Display = {
  textSize: 'largest',
  variants: [{ name: '320-largest', viewport: { width: 320, height: 568 }, colorScheme: 'light' }],
};

export const tabletDisplay: Display = {
  textSize: 'standard',
  variants: [{ name: '820-light', viewport: { width: 820, height: 1180 }, colorScheme: 'light' }],
};

interface FlowFixtures {
  display: Display;
  startPhone: (...parameters: Parameters<OpenPhone>) => Promise<ScreenshotPhone>;
}

const test = baseTest.extend<FlowFixtures>({
  display: [standardDisplay, { option: true }],
  startPhone: ({ openPhone, display }, use) =>
    use(async (user, options) => {
      const phone = await openPhone(user, {
        ...options,
        viewport: display.variants[0].viewport,
        displaySettings: { textSize: display.textSize, ...options?.displaySettings },
      });
      return createScreenshotPhone(phone, display);
    }),
});

type FlowBody = Parameters<typeof test>[2];

/**
 * Runs `body` once per display, on a Tuesday morning with the demo data. The `household` fixture
 * is an empty household beside it.
 */
export function defineFlow(
  title: string,
  body: FlowBody,
  displays = [standardDisplay, largestTextDisplay],
): void {
  for (const display of displays) {
    test.describe(display.variants[0].name, () => {
      test.use({ display, hasDemoData: true, startTime: '2027-01-12T07:46:00.000Z' });
      test(title, body);
    });
  }
}
