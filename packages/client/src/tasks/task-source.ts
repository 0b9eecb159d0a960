import type { Task, TaskFields } from '@daily-routine/domain/tasks/schemas';
import { DEFAULT_PICTURE } from './suggest-picture';
import type { TaskTemplate } from './task-templates';

/** What the task form starts from. Every kind except `edit` creates a task. */
export type TaskSource =
  /** With `date`, the task is planned once, on that date. */
  | { kind: 'new'; date?: string }
  | { kind: 'template'; template: TaskTemplate }
  | { kind: 'edit' | 'duplicate'; task: Task };

function getDefaultFields(today: string): TaskFields {
  return {
    title: '',
    icon: DEFAULT_PICTURE,
    stars: 2,
    dueTime: '08:00',
    repeat: 'daily',
    weekdays: [1, 2, 3, 4, 5],
    startDate: today,
    reminderMinutes: 10,
    steps: [],
  };
}

function pickFields({
  title,
  icon,
  stars,
  dueTime,
  repeat,
  weekdays,
  startDate,
  reminderMinutes,
  steps,
}: Task): TaskFields {
  return { title, icon, stars, dueTime, repeat, weekdays, startDate, reminderMinutes, steps };
}

export function getInitialFields(
  source: TaskSource,
  today: string,
  createUuid: () => string,
): TaskFields {
  const defaults = getDefaultFields(today);
  switch (source.kind) {
    case 'new':
      return source.date === undefined
        ? defaults
        : { ...defaults, repeat: 'none', startDate: source.date };
    case 'edit':
      return pickFields(source.task);
    case 'duplicate':
      return {
        ...pickFields(source.task),
        startDate: source.task.startDate > today ? source.task.startDate : today,
        steps: source.task.steps.map((step) => ({ ...step, id: createUuid() })),
      };
    case 'template':
      return {
        ...defaults,
        ...source.template,
        repeat: source.template.weekdays.length === 7 ? 'daily' : 'weekly',
        steps: source.template.steps.map((step) => ({
          id: createUuid(),
          timerSeconds: null,
          ...step,
        })),
      };
  }
}
