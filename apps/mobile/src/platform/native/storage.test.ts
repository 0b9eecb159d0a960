import * as SecureStore from 'expo-secure-store';
import { createMMKV, existsMMKV } from 'react-native-mmkv';
import { openNativeStorage } from './storage';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: (bytes: Uint8Array) => Buffer.from(bytes).toString('base64'),
}));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(), existsMMKV: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const keychain = new Map<string, string>();
const encryptionKeysByFileId = new Map<string, string>();

beforeEach(() => {
  jest.clearAllMocks();
  keychain.clear();
  encryptionKeysByFileId.clear();
  jest
    .mocked(SecureStore.getItemAsync)
    .mockImplementation(async (key) => keychain.get(key) ?? null);
  jest
    .mocked(SecureStore.setItemAsync)
    .mockImplementation(async (key, value) => void keychain.set(key, value));
  jest.mocked(existsMMKV).mockImplementation((id) => encryptionKeysByFileId.has(id));
  jest.mocked(createMMKV).mockImplementation(({ id, encryptionKey }) => {
    encryptionKeysByFileId.set(id, encryptionKey);
    return { getString: () => undefined };
  });
});

describe('openNativeStorage', () => {
  test('encrypts the file with a 32-character AES-256 key', async () => {
    await openNativeStorage();

    expect(createMMKV).toHaveBeenCalledWith(
      expect.objectContaining({
        encryptionKey: expect.stringMatching(/^.{32}$/),
        encryptionType: 'AES-256',
      }),
    );
  });

  test('reopens the same file with the same key', async () => {
    await openNativeStorage();
    await openNativeStorage();

    const [firstCall, secondCall] = jest.mocked(createMMKV).mock.calls;
    expect(secondCall).toEqual(firstCall);
  });

  test('writes nothing while the keychain is locked', async () => {
    jest
      .mocked(SecureStore.getItemAsync)
      .mockRejectedValue(new Error('User interaction is not allowed'));

    await expect(openNativeStorage()).rejects.toThrow('User interaction is not allowed');

    expect([keychain.size, encryptionKeysByFileId.size]).toEqual([0, 0]);
  });

  test('does not read the tokens that outlive a reinstall', async () => {
    await (await openNativeStorage()).secureStorage.setItem('token', 'old');
    encryptionKeysByFileId.clear();

    const { secureStorage } = await openNativeStorage();

    expect(await secureStorage.getItem('token')).toBeNull();
  });

  test('leaves a restored file unopened if its key is missing', async () => {
    await openNativeStorage();
    keychain.clear();

    await openNativeStorage();

    expect(encryptionKeysByFileId.size).toBe(2);
  });

  test('stores a token under a valid name that a locked iPhone can read', async () => {
    const { secureStorage } = await openNativeStorage();

    await secureStorage.setItem('session:token', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/^[\w.-]+$/),
      'value',
      {
        keychainAccessible: 'after-first-unlock',
      },
    );
  });

  test('reads a missing item as null', async () => {
    const { storage } = await openNativeStorage();

    expect(storage.getItem('missing')).toBeNull();
  });
});
