import * as v from 'valibot';
import { dateSchema, uuidSchema } from '../common/schemas';
import { emotionSchema } from '../feelings/schemas';

export const timesOfDay = ['morning', 'afternoon', 'evening', 'night'] as const;
export type TimeOfDay = (typeof timesOfDay)[number];

const rangeSchema = v.object({ startDate: dateSchema, endDate: dateSchema });

/** In the order of `emotions`, without those whose count is 0. */
const emotionCountsSchema = v.array(v.object({ emotion: emotionSchema, count: v.number() }));
export type EmotionCounts = v.InferOutput<typeof emotionCountsSchema>;

const periodCountsSchema = v.object({ range: rangeSchema, emotionCounts: emotionCountsSchema });
export type PeriodCounts = v.InferOutput<typeof periodCountsSchema>;

const timeSlotSchema = v.object({
  weekday: v.number(),
  timeOfDay: v.picklist(timesOfDay),
  emotionCounts: emotionCountsSchema,
});
export type TimeSlot = v.InferOutput<typeof timeSlotSchema>;

/** `taggedCount` of the `entryCount` entries of `emotion` have `tag`. */
const tagCountSchema = v.object({
  emotion: emotionSchema,
  tag: v.string(),
  taggedCount: v.number(),
  entryCount: v.number(),
});
export type TagCount = v.InferOutput<typeof tagCountSchema>;

/** `totalCount` covers the done and missed instances. Open ones have no outcome yet. */
const completionSchema = v.object({ doneCount: v.number(), totalCount: v.number() });
export type Completion = v.InferOutput<typeof completionSchema>;

const taskCompletionSchema = v.object({
  taskId: uuidSchema,
  title: v.string(),
  icon: v.string(),
  overall: completionSchema,
  firstHalf: completionSchema,
  secondHalf: completionSchema,
});
export type TaskCompletion = v.InferOutput<typeof taskCompletionSchema>;

export const insightsSchema = v.object({
  range: rangeSchema,
  emotionCounts: emotionCountsSchema,
  /** The number of dates that have at least one entry. */
  loggedDayCount: v.number(),
  periods: v.array(periodCountsSchema),
  /** One slot for each weekday and time of day. */
  timeSlots: v.array(timeSlotSchema),
  difficultTags: v.array(tagCountSchema),
  tasks: v.array(taskCompletionSchema),
});
export type Insights = v.InferOutput<typeof insightsSchema>;
