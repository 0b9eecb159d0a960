import type { KeyValueStorage, SecureStorage } from '@daily-routine/client/dependencies';
import { getRandomValues, randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, existsMMKV } from 'react-native-mmkv';
import { fromByteArray } from 'react-native-quick-base64';
import * as v from 'valibot';

const INSTALLATION_KEY = 'installation';

/** 24 bytes are 32 base64 characters, the longest key that MMKV accepts for AES-256. */
const ENCRYPTION_KEY_BYTE_COUNT = 24;

/** With the default accessibility, a geofence event on a locked iPhone could not read its token. */
const keychainOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** `id` names the MMKV file and prefixes the keychain entries of one installation of the app. */
const installationSchema = v.object({ id: v.string(), encryptionKey: v.string() });
type Installation = v.InferOutput<typeof installationSchema>;

/**
 * Starts a new installation unless both the key and its file exist. On iOS a reinstall keeps the
 * keychain without the file, and a restored backup has the file without the keychain. A new `id`
 * leaves what remains of the old installation unread and unchanged.
 */
async function loadInstallation(): Promise<Installation> {
  const storedText = await SecureStore.getItemAsync(INSTALLATION_KEY, keychainOptions);
  if (storedText !== null) {
    const storedInstallation = v.parse(installationSchema, JSON.parse(storedText));
    if (existsMMKV(storedInstallation.id)) {
      return storedInstallation;
    }
  }
  const keyBytes = getRandomValues(new Uint8Array(ENCRYPTION_KEY_BYTE_COUNT));
  const installation = { id: randomUUID(), encryptionKey: fromByteArray(keyBytes) };
  await SecureStore.setItemAsync(INSTALLATION_KEY, JSON.stringify(installation), keychainOptions);
  return installation;
}

function createEncryptedStorage({ id, encryptionKey }: Installation): KeyValueStorage {
  const mmkv = createMMKV({
    id,
    encryptionKey,
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => void mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
  };
}

function createSecureStorage(installationId: string): SecureStorage {
  /** SecureStore accepts only letters, digits, ".", "-" and "_" in a key. */
  function formatKey(key: string): string {
    return `${installationId}.${key.replace(/[^\w.-]/g, '_')}`;
  }

  return {
    getItem: (key) => SecureStore.getItemAsync(formatKey(key), keychainOptions),
    setItem: (key, value) => SecureStore.setItemAsync(formatKey(key), value, keychainOptions),
    removeItem: (key) => SecureStore.deleteItemAsync(formatKey(key), keychainOptions),
  };
}

/** Rejects, having written nothing, if the keychain is locked. */
export async function openNativeStorage(): Promise<{
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
}> {
  const installation = await loadInstallation();
  return {
    storage: createEncryptedStorage(installation),
    secureStorage: createSecureStorage(installation.id),
  };
}
