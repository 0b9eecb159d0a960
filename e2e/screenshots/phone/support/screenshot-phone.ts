import type { DisplaySettings } from '@daily-routine/mobile/src/theme/display-settings';
import type { Phone } from '../../../support/phone';
import { captureVariants, type Variant } from '../../support/capture';
import { listBrokenWords, measureHiddenHeight } from './measure-layout';

const MAP_IDLE_MS = 1200;
const MAX_IMAGE_HEIGHT = 3400;
/** A tall viewport has larger safe-area insets and PIN keys than a short one. */
const HEIGHT_ALLOWANCE = 128;

export interface Display {
  textSize: DisplaySettings['textSize'];
  /** The phone starts in the first variant. */
  variants: [Variant, ...Variant[]];
}

type ControlRole = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';

export interface ScreenshotPhone extends Phone {
  /** A string `name` must match exactly. A control in a sheet takes precedence. */
  pressControl(role: ControlRole, name: string | RegExp): Promise<void>;
  pressButtons(...names: (string | RegExp)[]): Promise<void>;
  openTab(name: string): Promise<void>;
  fillField(label: string, value: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  /** Waits for `expectedText`, then captures each variant and, if it scrolls, the whole content. */
  captureState(stateName: string, expectedText: string | RegExp): Promise<void>;
}

export function createScreenshotPhone(phone: Phone, { variants }: Display): ScreenshotPhone {
  const pressControl: ScreenshotPhone['pressControl'] = (role, name) =>
    phone.getByRole(role, { name, exact: true }).last().click();
  const waitForText: ScreenshotPhone['waitForText'] = (text) =>
    phone.getByText(text).filter({ visible: true }).first().waitFor();

  return Object.assign(phone, {
    pressControl,
    waitForText,
    openTab: (name: string) => phone.getByRole('tab', { name }).click(),
    fillField: (label: string, value: string) =>
      phone.getByLabel(label, { exact: true }).last().fill(value),

    async pressButtons(...names: (string | RegExp)[]) {
      for (const name of names) {
        await pressControl('button', name);
      }
    },

    async captureState(stateName: string, expectedText: string | RegExp) {
      await waitForText(expectedText);
      // A phone has no pointer, so no control may show its hover colour.
      await phone.mouse.move(0, 0);
      await reportBrokenWords(phone, stateName);
      await captureVariants(phone, stateName, { variants, prepare: () => waitForMap(phone) });
      await captureFullHeight(phone, stateName, variants[0]);
    },
  });
}

/** A canvas has no load event, so this waits until no tile has arrived for `MAP_IDLE_MS`. */
async function waitForMap(phone: Phone): Promise<void> {
  let isLoading = (await phone.getByRole('link', { name: 'TomTom' }).count()) > 0;
  while (isLoading) {
    isLoading = await phone.waitForEvent('requestfinished', { timeout: MAP_IDLE_MS }).then(
      () => true,
      () => false,
    );
  }
}

async function reportBrokenWords(phone: Phone, stateName: string): Promise<void> {
  const words = await listBrokenWords(phone);
  if (words.length > 0) {
    console.warn(`Broken words: stateName=${stateName}, words=${words.join(', ')}`);
  }
}

async function captureFullHeight(phone: Phone, stateName: string, variant: Variant): Promise<void> {
  const hiddenHeight = await measureHiddenHeight(phone);
  if (hiddenHeight === 0) {
    return;
  }
  const { width, height } = variant.viewport;
  const viewport = {
    width,
    height: Math.min(MAX_IMAGE_HEIGHT, height + hiddenHeight + HEIGHT_ALLOWANCE),
  };
  await captureVariants(phone, stateName, {
    variants: [{ ...variant, name: `${variant.name}-full`, viewport }],
    prepare: () => waitForMap(phone),
  });
}
