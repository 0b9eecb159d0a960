import * as v from 'valibot';
import {
  createIntegerSchema,
  dateSchema,
  pictureSchema,
  timestampSchema,
  uuidSchema,
} from '../common/schemas';
import { titleSchema } from '../tasks/schemas';

export const MAX_REWARD_COUNT = 100;
export const MAX_REWARD_COST = 500;

export const rewardFieldsSchema = v.object({
  title: titleSchema,
  icon: pictureSchema,
  cost: createIntegerSchema(1, MAX_REWARD_COST),
});
export type RewardFields = v.InferOutput<typeof rewardFieldsSchema>;

/** `rewardFieldsSchema` with `cost` as typed text. */
export const rewardFormSchema = v.object({
  ...rewardFieldsSchema.entries,
  cost: v.pipe(
    v.string(),
    v.trim(),
    // `Number` alone would also accept "1e2" and "0x10".
    v.transform((text) => (/^\d+$/.test(text) ? Number(text) : Number.NaN)),
    rewardFieldsSchema.entries.cost,
  ),
});
export type RewardFormValues = v.InferInput<typeof rewardFormSchema>;

export const rewardSchema = v.object({
  id: uuidSchema,
  ...rewardFieldsSchema.entries,
  updatedAt: timestampSchema,
});
export type Reward = v.InferOutput<typeof rewardSchema>;

/** A swap of stars. It copies the reward's fields, so that an edit or deletion never changes it. */
export const redemptionSchema = v.object({
  id: uuidSchema,
  rewardId: uuidSchema,
  ...rewardFieldsSchema.entries,
  /** Every state except `pending` is final. `cancelled` is the child's own undo. */
  state: v.picklist(['pending', 'approved', 'declined', 'cancelled']),
  /** Null unless a parent declined; empty if they gave no reason. */
  declineReason: v.nullable(v.string()),
  /** The household's local date at `createdAt`. */
  date: dateSchema,
  createdAt: timestampSchema,
  decidedAt: v.nullable(timestampSchema),
  /** The parent who decided, if they used their own account. */
  decidedByUserId: v.nullable(uuidSchema),
});
export type Redemption = v.InferOutput<typeof redemptionSchema>;
