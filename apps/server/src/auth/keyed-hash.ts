import { createHmac } from 'node:crypto';

/** Hashes guessable values, such as codes and addresses, so that a database dump cannot reveal them. */
export function computeKeyedHash(secret: string, values: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(values)).digest('hex');
}
