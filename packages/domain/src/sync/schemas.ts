import * as v from 'valibot';
import { hex256Schema, timestampSchema, timeZoneSchema, uuidSchema } from '../common/schemas';

/** The limit on an envelope's `body`, in UTF-16 code units. A day off for 200 tasks has about 8,000. */
export const MAX_MUTATION_LENGTH = 32_000;

export const mutationSchema = v.object({
  id: uuidSchema,
  name: v.string(),
  input: v.unknown(),
  createdAt: timestampSchema,
  /** The household's zone as the device knew it. A zone that this runtime lacks is ignored. */
  timeZone: v.optional(v.fallback(v.optional(timeZoneSchema), undefined)),
});
export type Mutation = v.InferOutput<typeof mutationSchema>;

/** A mutation in transit. `body` is its JSON text, so that the signature covers the exact bytes. */
export const envelopeSchema = v.object({
  id: uuidSchema,
  body: v.string(),
  parentSignature: v.optional(hex256Schema),
});
export type Envelope = v.InferOutput<typeof envelopeSchema>;

export const rejectionSchema = v.object({
  status: v.literal('rejected'),
  /** `invalid_input`, `forbidden`, `invalid_signature`, or the code of a mutator's rule. */
  code: v.string(),
  message: v.string(),
  field: v.optional(v.string()),
});
export type Rejection = v.InferOutput<typeof rejectionSchema>;

export const outcomeSchema = v.variant('status', [
  v.object({ status: v.literal('applied') }),
  rejectionSchema,
]);
export type Outcome = v.InferOutput<typeof outcomeSchema>;
