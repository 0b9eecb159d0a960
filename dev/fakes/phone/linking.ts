import type { Linking } from '@daily-routine/mobile/src/platform/linking';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type OpenedLink =
  | { kind: 'dialler'; phoneNumber: string }
  | { kind: 'text_message'; phoneNumber: string; body: string }
  | { kind: 'url'; url: string }
  | { kind: 'settings' };

interface FakeLinkingState {
  /** False on a tablet, which has no dialler and sends no text messages. */
  hasTelephony: boolean;
  openedLinks: OpenedLink[];
}

export interface FakeLinking extends Linking {
  store: StoreApi<FakeLinkingState>;
}

export function createFakeLinking(): FakeLinking {
  const store = createStore<FakeLinkingState>(() => ({ hasTelephony: true, openedLinks: [] }));

  async function openLink(link: OpenedLink): Promise<boolean> {
    const { hasTelephony, openedLinks } = store.getState();
    if ('phoneNumber' in link && !hasTelephony) {
      return false;
    }
    store.setState({ openedLinks: [...openedLinks, link] });
    return true;
  }

  return {
    store,
    openDialler: (phoneNumber) => openLink({ kind: 'dialler', phoneNumber }),
    openTextMessage: (phoneNumber, body) => openLink({ kind: 'text_message', phoneNumber, body }),
    openUrl: (url) => openLink({ kind: 'url', url }),
    openSettings: () => openLink({ kind: 'settings' }),
  };
}
