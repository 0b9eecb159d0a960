import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import { loadEnvironment } from '../../dev/environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Each of these starts a renderer process for every browser context, even in headless mode. */
const PRELOADING_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
];

/** Playwright disables these itself, but Chromium reads only the last `--disable-features`. */
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      `--disable-features=${[...PRELOADING_FEATURES, ...PLAYWRIGHT_DISABLED_FEATURES].join()}`,
      '--disable-quic',
      '--disable-sync',
      // The map needs WebGL, which a machine with no GPU renders in software.
      '--enable-unsafe-swiftshader',
    ],
  };
}

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = loadEnvironment();
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(delimiter).map((directory) => join(directory, name)),
  );
  const executablePath = CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
