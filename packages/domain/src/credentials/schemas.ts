import * as v from 'valibot';
import { createIntegerSchema, hex256Schema, timestampSchema, uuidSchema } from '../common/schemas';

const MIN_PIN_LENGTH = 4;
const MAX_PIN_LENGTH = 6;
export const PIN_ITERATION_COUNT = 100_000;

export type CredentialKind = 'pin' | 'nfc';

/** A PIN as a parent types it into a form. */
export const typedPinSchema = v.pipe(
  v.string('Enter 4 to 6 numbers.'),
  v.transform((text) => text.normalize('NFKC').replace(/\s/g, '')),
  v.minLength(MIN_PIN_LENGTH, 'Enter 4 to 6 numbers.'),
  v.digits('Use numbers only.'),
  v.maxLength(MAX_PIN_LENGTH, 'Enter 4 to 6 numbers.'),
);

/** What a client needs to check a PIN offline. `verifier` is SHA-256(key) and cannot sign. */
export const pinSchema = v.object({
  salt: uuidSchema,
  iterationCount: createIntegerSchema(1, 1_000_000),
  length: createIntegerSchema(MIN_PIN_LENGTH, MAX_PIN_LENGTH),
  verifier: hex256Schema,
  updatedAt: timestampSchema,
});

export const cardSchema = v.object({ verifier: hex256Schema, updatedAt: timestampSchema });
