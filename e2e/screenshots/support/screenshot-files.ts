import { readdirSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import { ROOT_DIRECTORY } from '../../../dev/environment';

export const SCREENSHOTS_DIRECTORY = join(ROOT_DIRECTORY, 'screenshots');

export interface ScreenshotFile {
  /** Relative to `SCREENSHOTS_DIRECTORY`. */
  url: string;
  area: string;
  feature: string;
  stateName: string;
  variantName: string;
}

/** Lists the images in the order of their capture, which is the order of each flow. */
export function listScreenshotFiles(): ScreenshotFile[] {
  return readdirSync(SCREENSHOTS_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.png'))
    .map((path) => ({ path, modifiedAtMs: statSync(join(SCREENSHOTS_DIRECTORY, path)).mtimeMs }))
    .sort((first, second) => first.modifiedAtMs - second.modifiedAtMs)
    .map(({ path }) => {
      const [area = '', feature = '', fileName = ''] = path.split(sep);
      const [stateName = '', variantName = ''] = fileName.split('.');
      return { url: `${area}/${feature}/${fileName}`, area, feature, stateName, variantName };
    });
}
