import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import { loadEnvironment } from '../../dev/environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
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
