import path from 'node:path';
import { iconPaths } from '@daily-routine/design/icon-paths.generated';
import { logoSvg } from '@daily-routine/design/logo-svg.generated';
import { colors, emotionColors } from '@daily-routine/design/tokens';
import sharp, { type Sharp } from 'sharp';
import { ROOT_DIRECTORY } from './environment';

const VIEW_BOX_SIZE = 256;

/** Draws the logo's sun on a transparent square, of which it spans the fraction `scale`. */
function createSunSvg(color: string, scale: number): string {
  const offset = (VIEW_BOX_SIZE * (1 - scale)) / 2;
  const transform = `translate(${offset} ${offset}) scale(${scale})`;
  const sun = `<path transform="${transform}" fill="${color}" d="${iconPaths['sun-horizon'].fill}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}">${sun}</svg>`;
}

function renderSvg(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx);
}

const imagesByName = {
  // The App Store refuses an icon with transparency.
  icon: renderSvg(createSunSvg(emotionColors.happy, 0.68), 1024).flatten({
    background: colors.light.primary,
  }),
  // A launcher may crop everything outside the central 61% circle.
  'adaptive-icon': renderSvg(createSunSvg(emotionColors.happy, 0.46), 1024),
  // Android uses only the alpha channel of a notification icon.
  'notification-icon': renderSvg(createSunSvg('white', 0.92), 96),
  'splash-icon': renderSvg(logoSvg, 1024),
};

for (const [name, image] of Object.entries(imagesByName)) {
  await image.png().toFile(path.join(ROOT_DIRECTORY, 'apps/mobile/assets', `${name}.png`));
}
