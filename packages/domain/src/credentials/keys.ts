import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { CredentialKind } from './schemas';

/** Proof that a parent is present, derived from their PIN or card. It is held in memory only. */
export interface ParentKey {
  kind: CredentialKind;
  key: string;
}

/** Returns SHA-256 of `tagId` in uppercase hexadecimal without separators. */
export function deriveCardKey(tagId: string): string {
  return bytesToHex(sha256(utf8ToBytes(tagId.replace(/[^0-9a-f]/gi, '').toUpperCase())));
}

export function computeVerifier(key: string): string {
  return bytesToHex(sha256(hexToBytes(key)));
}

/** Returns HMAC-SHA256(`key`, `body`), the `parentSignature` of a request. */
export function computeSignature(key: string, body: string): string {
  return bytesToHex(hmac(sha256, hexToBytes(key), utf8ToBytes(body)));
}
