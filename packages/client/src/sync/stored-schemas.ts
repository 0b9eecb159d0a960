import { householdSchema } from '@daily-routine/domain/household/schemas';
import { collectionSchemas, type HouseholdState } from '@daily-routine/domain/household/state';
import { isMutationName, type MutationName } from '@daily-routine/domain/sync/mutators';
import { envelopeSchema, rejectionSchema } from '@daily-routine/domain/sync/schemas';
import * as v from 'valibot';

/** Checks the state's outline only. The server validated the rows, and start-up must stay fast. */
const stateOutlineSchema = v.object({
  household: householdSchema,
  ...v.entriesFromList(['members', ...Object.keys(collectionSchemas)], v.custom(Array.isArray)),
});

export const storedStateSchema = v.custom<HouseholdState>((value) =>
  v.is(stateOutlineSchema, value),
);

export const snapshotSchema = v.object({
  version: v.string(),
  state: storedStateSchema,
  /** The queued mutations whose result `state` already contains. */
  answeredMutationIds: v.array(v.string()),
});

const parsedMutationSchema = v.object({
  id: v.string(),
  name: v.custom<MutationName>((name) => typeof name === 'string' && isMutationName(name)),
  input: v.unknown(),
  createdAt: v.string(),
  timeZone: v.optional(v.string()),
});

export const outboxEntrySchema = v.object({
  id: v.string(),
  /** What is sent to the server. */
  envelope: envelopeSchema,
  /** What is replayed locally. */
  mutation: parsedMutationSchema,
  authority: v.picklist(['child', 'nfc', 'pin', 'account']),
});
export type OutboxEntry = v.InferOutput<typeof outboxEntrySchema>;

export const rejectedMutationSchema = v.object({
  id: v.string(),
  mutation: parsedMutationSchema,
  rejection: rejectionSchema,
});
export type RejectedMutation = v.InferOutput<typeof rejectedMutationSchema>;
