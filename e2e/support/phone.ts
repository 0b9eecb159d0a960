import type { BrowserContextOptions, Page } from '@playwright/test';
import type { Actor } from '../../dev/seed/actors';
import type { DevServer } from '../../dev/server';
import type { BrowserPages } from './browser-pages';
import { createPhoneDevice, type PhoneDevice } from './phone-device';
import { preparePhoneStorage, TEST_DEVICE_NAME, type PhoneSetup } from './phone-storage';

/** The app's page. `reload` restarts the app. */
export interface Phone extends Page {
  device: PhoneDevice;
}

/** Starts the app on a new phone, signed in as `user` unless that is null. */
export type OpenPhone = (
  user: Actor | null,
  options?: PhoneSetup & BrowserContextOptions,
) => Promise<Phone>;

export function createPhoneOpener(
  server: DevServer,
  pages: BrowserPages,
  previewUrl: string,
): OpenPhone {
  return async (user, { isFirstRun, systemState, displaySettings, ...contextOptions } = {}) => {
    const localStorage = await preparePhoneStorage(server, user, {
      isFirstRun,
      systemState,
      displaySettings,
    });
    const page = await pages.openPage({
      viewport: { width: 390, height: 844 },
      storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
      ...contextOptions,
    });
    const controlPort = new URL(server.controlUrl).port;
    await page.goto(
      `${previewUrl}/?frameless&device=${TEST_DEVICE_NAME}&controlPort=${controlPort}`,
    );
    const device = createPhoneDevice(page);
    await device.getFakes();
    return Object.assign(page, { device });
  };
}

export async function enterPin(phone: Phone, pin: string): Promise<void> {
  for (const digit of pin) {
    await phone.getByRole('button', { name: digit, exact: true }).click();
  }
}
