import * as v from 'valibot';
import {
  createIntegerSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  pictureSchema,
  timeSchema,
  timestampSchema,
  uuidSchema,
} from '../common/schemas';

export const MAX_TASK_COUNT = 200;
export const MAX_TITLE_LENGTH = 60;
export const MAX_TASK_STARS = 10;
export const MAX_STEP_COUNT = 12;
export const MAX_REASON_LENGTH = 140;

export const titleSchema = createTextSchema('a title', MAX_TITLE_LENGTH);

/** A parent's explanation of "Not yet" or of a declined reward. Empty means none was given. */
export const reasonSchema = createOptionalTextSchema('a reason', MAX_REASON_LENGTH);

const taskStepSchema = v.object({
  id: uuidSchema,
  title: titleSchema,
  icon: pictureSchema,
  timerSeconds: v.nullable(createIntegerSchema(5, 7200)),
});
export type TaskStep = v.InferOutput<typeof taskStepSchema>;

/** The fields that a parent edits. */
export const taskFieldsSchema = v.object({
  title: titleSchema,
  icon: pictureSchema,
  stars: createIntegerSchema(1, MAX_TASK_STARS),
  dueTime: timeSchema,
  repeat: v.picklist(['none', 'daily', 'weekly'], 'Choose how often the task repeats.'),
  /** ISO weekdays, 1 for Monday. Used only when `repeat` is `weekly`. */
  weekdays: v.pipe(v.array(createIntegerSchema(1, 7)), v.maxLength(7, 'Choose each day once.')),
  startDate: dateSchema,
  /** Minutes before `dueTime`, or null for no reminder. */
  reminderMinutes: v.nullable(createIntegerSchema(0, 1440)),
  steps: v.pipe(
    v.array(taskStepSchema),
    v.maxLength(MAX_STEP_COUNT, `A task can have up to ${MAX_STEP_COUNT} steps.`),
  ),
});
export type TaskFields = v.InferOutput<typeof taskFieldsSchema>;

/** `taskFieldsSchema` with the rule that spans two fields. Forms and mutators both use it. */
export const taskFormSchema = v.pipe(
  taskFieldsSchema,
  v.forward(
    v.partialCheck(
      [['repeat'], ['weekdays']],
      ({ repeat, weekdays }) => repeat !== 'weekly' || weekdays.length > 0,
      'Choose at least one day.',
    ),
    ['weekdays'],
  ),
);

export const taskSchema = v.object({
  id: uuidSchema,
  ...taskFieldsSchema.entries,
  paused: v.boolean(),
  /** The `dueTime` before the edit at `timeChangedAt`. */
  previousDueTime: v.nullable(timeSchema),
  timeChangedAt: v.nullable(timestampSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: v.nullable(timestampSchema),
});
export type Task = v.InferOutput<typeof taskSchema>;

/** One occurrence of a task. It copies the task's fields, so that history survives an edit. */
export const taskInstanceSchema = v.object({
  /** `<taskId>:<date>`, so that every device derives the same id. */
  id: v.string(),
  taskId: uuidSchema,
  date: dateSchema,
  title: v.string(),
  icon: v.string(),
  stars: v.number(),
  dueTime: timeSchema,
  state: v.picklist(['todo', 'awaiting', 'done', 'missed']),
  completedAt: v.nullable(timestampSchema),
  validatedBy: v.nullable(v.picklist(['nfc', 'pin', 'account'])),
  validatedAt: v.nullable(timestampSchema),
  /** Null unless a parent answered "Not yet"; empty if they gave no reason. */
  returnReason: v.nullable(v.string()),
  /** The parent who answered "Not yet", if they used their own account. */
  returnedByUserId: v.nullable(uuidSchema),
});
export type TaskInstance = v.InferOutput<typeof taskInstanceSchema>;
