import type { KeyValueStorage } from '@daily-routine/client/dependencies';
import type { PhotoCache } from '@daily-routine/mobile/src/platform/photo-cache';
import type { PhotoPicker, PhotoPickResult } from '@daily-routine/mobile/src/platform/photo-picker';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FakePhotoPicker extends PhotoPicker {
  /** `result` is what every pick resolves to. */
  store: StoreApi<{ result: PhotoPickResult }>;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const store = createStore<{ result: PhotoPickResult }>(() => ({
    result: { status: 'cancelled' },
  }));
  return { store, pickPhoto: async () => store.getState().result };
}

const PHOTO_KEY_PREFIX = 'fake-phone.photo.';

/** Stores each photo as a data URI. */
export function createFakePhotoCache(systemStorage: KeyValueStorage): PhotoCache {
  return {
    getUri: (photoId) => systemStorage.getItem(PHOTO_KEY_PREFIX + photoId),
    async save(photoId, bytes) {
      const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
      const uri = `data:image/jpeg;base64,${btoa(binaryText)}`;
      systemStorage.setItem(PHOTO_KEY_PREFIX + photoId, uri);
      return uri;
    },
    removeAllExcept(retainedPhotoIds) {
      const retainedKeys = retainedPhotoIds.map((photoId) => PHOTO_KEY_PREFIX + photoId);
      for (const key of systemStorage.listKeys()) {
        if (key.startsWith(PHOTO_KEY_PREFIX) && !retainedKeys.includes(key)) {
          systemStorage.removeItem(key);
        }
      }
    },
  };
}
