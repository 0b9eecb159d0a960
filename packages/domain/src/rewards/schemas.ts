import * as v from 'valibot';
import {
  createIntegerSchema,
  dateSchema,
  pictureSchema,
  timestampSchema,
  uuidSchema,
} from '../common/schemas';
import { titleSchema } from '../tasks/schemas';

export const rewardFieldsSchema = v.object({
  title: titleSchema,
  icon: pictureSchema,
  cost: createIntegerSchema(1, 500),
});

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
  state: v.picklist(['pending', 'approved', 'declined']),
  declineReason: v.nullable(v.string()),
  date: dateSchema,
  createdAt: timestampSchema,
  decidedAt: v.nullable(timestampSchema),
});
export type Redemption = v.InferOutput<typeof redemptionSchema>;
