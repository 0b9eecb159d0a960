import type { FakePlatform } from '../../fakes/phone/platform';

declare global {
  interface Window {
    /** The running phone's fakes, which the panel and the end-to-end tests control. */
    phoneFakes?: FakePlatform;
  }
}

export const FAKES_EXPOSED_EVENT = 'phone-fakes-exposed';

export function exposeFakes(fakes: FakePlatform): void {
  window.phoneFakes = fakes;
  window.parent.dispatchEvent(new Event(FAKES_EXPOSED_EVENT));
}
