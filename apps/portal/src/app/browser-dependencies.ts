import type { ClientDependencies } from '@daily-routine/client/dependencies';
import { openWebSocket } from '@daily-routine/client/realtime/open-web-socket';
import {
  adaptToSecureStorage,
  createMemoryStorage,
} from '@daily-routine/client/storage/memory-storage';
import { systemClock } from '@daily-routine/domain/common/clock';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { getDeviceName } from './device-name';

const KEY_BIT_COUNT = 256;

async function deriveKey(password: string, salt: string, iterationCount: number): Promise<string> {
  const baseKey = await crypto.subtle.importKey('raw', utf8ToBytes(password), 'PBKDF2', false, [
    'deriveBits',
  ]);
  const keyBuffer = await crypto.subtle.deriveBits(
    { name: 'PBKDF2', hash: 'SHA-256', salt: utf8ToBytes(salt), iterations: iterationCount },
    baseKey,
    KEY_BIT_COUNT,
  );
  return bytesToHex(new Uint8Array(keyBuffer));
}

function subscribeToStatus(listener: (isConnected: boolean) => void): () => void {
  const controller = new AbortController();
  window.addEventListener('online', () => listener(true), { signal: controller.signal });
  window.addEventListener('offline', () => listener(false), { signal: controller.signal });
  return () => controller.abort();
}

/** Storage is in memory, so a shared computer keeps no household data. */
export function createBrowserDependencies(): ClientDependencies {
  return {
    clientKind: 'portal',
    apiUrl: window.location.origin,
    deviceName: getDeviceName(navigator.userAgent),
    clock: systemClock,
    storage: createMemoryStorage(),
    secureStorage: adaptToSecureStorage(createMemoryStorage()),
    cryptography: { createUuid: () => crypto.randomUUID(), deriveKey },
    network: {
      fetch: (url, init) => fetch(url, init),
      openSocket: openWebSocket,
      subscribeToStatus,
    },
  };
}
