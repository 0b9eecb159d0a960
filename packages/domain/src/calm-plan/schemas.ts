import * as v from 'valibot';
import { createTextSchema, pictureSchema, timestampSchema, uuidSchema } from '../common/schemas';
import { MAX_TITLE_LENGTH } from '../tasks/schemas';

export const MAX_STRATEGY_COUNT = 8;

export const calmStrategyFieldsSchema = v.object({
  title: createTextSchema('an idea', MAX_TITLE_LENGTH),
  icon: pictureSchema,
});
export type CalmStrategyFields = v.InferOutput<typeof calmStrategyFieldsSchema>;

export const calmStrategySchema = v.object({
  id: uuidSchema,
  ...calmStrategyFieldsSchema.entries,
  sortIndex: v.number(),
  updatedAt: timestampSchema,
});
export type CalmStrategy = v.InferOutput<typeof calmStrategySchema>;
