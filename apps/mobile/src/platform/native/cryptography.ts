import type { Cryptography } from '@daily-routine/client/dependencies';
import { randomUUID } from 'expo-crypto';
import { pbkdf2 } from 'react-native-quick-crypto';

const KEY_BYTE_COUNT = 32;

/** PBKDF2 runs natively because a JavaScript implementation takes seconds on Hermes. */
export const nativeCryptography: Cryptography = {
  createUuid: randomUUID,
  deriveKey: (password, salt, iterationCount) =>
    new Promise((resolve, reject) => {
      pbkdf2(password, salt, iterationCount, KEY_BYTE_COUNT, 'sha256', (error, key) => {
        if (key === undefined) {
          reject(error ?? new Error('pbkdf2 returned no key'));
        } else {
          resolve(key.toString('hex'));
        }
      });
    }),
};
