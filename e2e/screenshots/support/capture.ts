import { basename, dirname, join } from 'node:path';
import { test, type Page, type ViewportSize } from '@playwright/test';
import { SCREENSHOTS_DIRECTORY } from './screenshot-files';

export interface Variant {
  /** Part of the file name, such as `360-dark`. */
  name: string;
  viewport: ViewportSize;
  colorScheme: 'light' | 'dark';
}

interface CaptureOptions {
  variants: Variant[];
  /** Includes what is below the viewport. */
  isFullPage?: boolean;
  /** Runs after the page has switched to `variant` and before its screenshot. */
  prepare?: (variant: Variant) => Promise<void>;
}

/** Returns a light and a dark variant of each viewport. */
export function createVariants(...viewports: ViewportSize[]): Variant[] {
  return viewports.flatMap((viewport) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${viewport.width}-${colorScheme}`,
      viewport,
      colorScheme,
    })),
  );
}

/** `SCREENSHOT_VARIANTS=1440-light,360-dark` limits a run to those variants. */
function isSelected({ name }: Variant): boolean {
  return process.env.SCREENSHOT_VARIANTS?.split(',').includes(name) ?? true;
}

/**
 * Captures the current state of `page` in every variant, then restores its viewport and the light
 * theme. `<area>/<feature>.screenshots.ts` writes `<area>/<feature>/<stateName>.<variant>.png`.
 */
export async function captureVariants(
  page: Page,
  stateName: string,
  { variants, isFullPage = false, prepare }: CaptureOptions,
): Promise<void> {
  const [testFilePath = ''] = test.info().titlePath;
  const outputDirectory = join(
    SCREENSHOTS_DIRECTORY,
    basename(dirname(testFilePath)),
    basename(testFilePath, '.screenshots.ts'),
  );
  const originalViewport = page.viewportSize();

  for (const variant of variants.filter(isSelected)) {
    await page.setViewportSize(variant.viewport);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await waitForPaint(page);
    await prepare?.(variant);
    await page.screenshot({
      path: join(outputDirectory, `${stateName}.${variant.name}.png`),
      fullPage: isFullPage,
      animations: 'disabled',
    });
  }

  await page.emulateMedia({ colorScheme: 'light' });
  if (originalViewport !== null) {
    await page.setViewportSize(originalViewport);
  }
}

async function waitForPaint(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    // The first frame delivers resize and media events, and the second paints their result.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}
