import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { colors } from '@daily-routine/design/tokens';
import { groupByKey, sortByKey } from '@daily-routine/domain/common/arrays';
import {
  listScreenshotFiles,
  SCREENSHOTS_DIRECTORY,
  type ScreenshotFile,
} from './screenshot-files';

const FONT_MODULE = '@fontsource-variable/lexend/files/lexend-latin-wght-normal.woff2';
const COLOR_NAMES = ['background', 'surface', 'divider', 'text', 'textMuted', 'primary'] as const;

type FileGroup = [name: string, files: ScreenshotFile[]];

export default function writeIndexPage(): void {
  const indexPath = join(SCREENSHOTS_DIRECTORY, 'index.html');
  mkdirSync(SCREENSHOTS_DIRECTORY, { recursive: true });
  copyFileSync(
    createRequire(import.meta.url).resolve(FONT_MODULE),
    join(SCREENSHOTS_DIRECTORY, 'lexend.woff2'),
  );
  writeFileSync(indexPath, renderIndexPage(listScreenshotFiles()));
  console.info(`Screenshots: ${indexPath}`);
}

function renderIndexPage(files: ScreenshotFile[]): string {
  const areas = sortByName(groupFiles(files, 'area'));
  const colorVariables = COLOR_NAMES.map(
    (name) => `--${name}: light-dark(${colors.light[name]}, ${colors.dark[name]});`,
  );
  return `<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Screenshots · Daily Routine</title>
        <style>
          :root { ${colorVariables.join(' ')} }
          ${readFileSync(new URL('index-page.css', import.meta.url), 'utf8')}
        </style>
      </head>
      <body>
        <nav>
          <h1>Screenshots</h1>
          <p>${files.length} images</p>
          ${areas.map(renderAreaLinks).join('')}
        </nav>
        <main>${areas.map(renderArea).join('')}</main>
      </body>
    </html>`;
}

function renderAreaLinks([area, files]: FileGroup): string {
  const links = sortByName(groupFiles(files, 'feature')).map(
    ([feature]) => `<a href="#${area}-${feature}">${formatName(feature)}</a>`,
  );
  return `<h2>${formatName(area)}</h2>${links.join('')}`;
}

function renderArea([area, files]: FileGroup): string {
  const sections = sortByName(groupFiles(files, 'feature')).map(
    ([feature, featureFiles]) => `
      <section id="${area}-${feature}">
        <h2>${formatName(area)} · ${formatName(feature)}</h2>
        ${groupFiles(featureFiles, 'stateName').map(renderState).join('')}
      </section>`,
  );
  return sections.join('');
}

function renderState([stateName, files]: FileGroup): string {
  const links = files.map(
    ({ url, variantName }) => `
      <a href="${url}"><img src="${url}" alt="" loading="lazy" />${formatName(variantName)}</a>`,
  );
  return `<article><h3>${formatName(stateName)}</h3><div>${links.join('')}</div></article>`;
}

function groupFiles(files: ScreenshotFile[], key: keyof ScreenshotFile): FileGroup[] {
  return [...groupByKey(files, (file) => file[key])];
}

function sortByName(groups: FileGroup[]): FileGroup[] {
  return sortByKey(groups, ([name]) => name);
}

function formatName(kebabCaseName: string): string {
  return kebabCaseName.charAt(0).toUpperCase() + kebabCaseName.slice(1).replaceAll('-', ' ');
}
