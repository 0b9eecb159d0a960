import * as v from 'valibot';
import { createTextSchema, dateSchema, timestampSchema, uuidSchema } from '../common/schemas';
import { MAX_TASK_COUNT } from '../tasks/schemas';

/** The limit on ranges that have not ended. */
export const MAX_DAY_OFF_COUNT = 50;

const dayOffFieldsSchema = v.object({
  label: createTextSchema('a name', 40),
  startDate: dateSchema,
  /** Inclusive. */
  endDate: dateSchema,
  /** Null suspends every task, including tasks that are added later. */
  taskIds: v.nullable(
    v.pipe(
      v.array(uuidSchema),
      v.nonEmpty('Choose at least one task.'),
      v.maxLength(MAX_TASK_COUNT, `Choose up to ${MAX_TASK_COUNT} tasks.`),
    ),
  ),
});
export type DayOffFields = v.InferOutput<typeof dayOffFieldsSchema>;

export const dayOffFormSchema = v.pipe(
  dayOffFieldsSchema,
  v.forward(
    v.partialCheck(
      [['startDate'], ['endDate']],
      ({ startDate, endDate }) => startDate <= endDate,
      'The last day cannot be before the first day.',
    ),
    ['endDate'],
  ),
);

/** A date range on which tasks are neither due, reminded nor missed. */
export const dayOffSchema = v.object({
  id: uuidSchema,
  ...dayOffFieldsSchema.entries,
  updatedAt: timestampSchema,
});
export type DayOff = v.InferOutput<typeof dayOffSchema>;
