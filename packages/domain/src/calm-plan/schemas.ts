import * as v from 'valibot';
import { pictureSchema, timestampSchema, uuidSchema } from '../common/schemas';
import { titleSchema } from '../tasks/schemas';

export const MAX_STRATEGY_COUNT = 8;

export const calmStrategyFieldsSchema = v.object({ title: titleSchema, icon: pictureSchema });
export type CalmStrategyFields = v.InferOutput<typeof calmStrategyFieldsSchema>;

export const calmStrategySchema = v.object({
  id: uuidSchema,
  ...calmStrategyFieldsSchema.entries,
  sortIndex: v.number(),
  updatedAt: timestampSchema,
});
export type CalmStrategy = v.InferOutput<typeof calmStrategySchema>;
