import type { ClientKind } from '@daily-routine/domain/accounts/schemas';
import type { Clock } from '@daily-routine/domain/common/clock';

/** Synchronous storage. A write is durable when it returns, and throws if it fails. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  listKeys(): string[];
}

/** Storage for tokens and keys. A read rejects, and does not return null, if the store is locked. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Cryptography {
  createUuid(): string;
  /** PBKDF2-HMAC-SHA256 of the UTF-8 `password` and `salt`: 32 bytes in lowercase hexadecimal. */
  deriveKey(password: string, salt: string, iterationCount: number): Promise<string>;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection attempt fails. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>;
  openSocket(url: string, listeners: SocketListeners): Socket;
  /** Reports the operating system's connectivity, a hint to retry. Returns the unsubscribe function. */
  subscribeToStatus(listener: (isConnected: boolean) => void): () => void;
}

/** What an entry point passes to `createClient`. */
export interface ClientDependencies {
  clientKind: ClientKind;
  /** The server's origin, with no trailing slash. */
  apiUrl: string;
  /** Shown in the list of signed-in devices. */
  deviceName: string;
  clock: Clock;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  cryptography: Cryptography;
  network: Network;
}
