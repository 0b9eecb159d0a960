import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { formatCount } from '../format/text';
import type { Formatters } from '../format/use-formatters';

export const instanceStateLabels: Record<TaskInstance['state'], string> = {
  todo: 'To do',
  awaiting: 'Waiting for you',
  done: 'Done',
  missed: 'Missed',
};

export const returnReasonSuggestions = [
  'One step is left.',
  'Please try again.',
  "Let's do it together.",
];

export const nothingWaitingMessages = {
  title: 'Nothing is waiting',
  subtitle: 'Finished tasks and reward swaps appear here for you to approve.',
};

/** Returns "Finished at 7:34", or "Yesterday, 7:34" if it was not `today`. */
export function describeFinishTime(
  { completedAt, date }: TaskInstance,
  today: string,
  { formatTimestamp }: Formatters,
): string | null {
  if (completedAt === null) {
    return null;
  }
  return `${date === today ? 'Finished at ' : ''}${formatTimestamp(completedAt)}`;
}

/** Returns "Finished at 7:34 · 2 stars". */
export function describeCompletion(
  instance: TaskInstance,
  today: string,
  formatters: Formatters,
): string {
  return [describeFinishTime(instance, today, formatters), formatCount(instance.stars, 'star')]
    .filter(Boolean)
    .join(' · ');
}

export function getApproveAllLabel(taskCount: number): string {
  return taskCount === 2 ? 'Approve both tasks' : `Approve all ${taskCount} tasks`;
}

/** Explains "Not yet" before the parent confirms it. */
export function describeReturn(instance: TaskInstance, childName: string, today: string): string {
  return instance.date < today
    ? `That day has ended, so “${instance.title}” will count as missed. You can still approve it later.`
    : `“${instance.title}” goes back on today's list. ${childName} will see your reason.`;
}

/** Explains the approval of a `todo` or `missed` instance before the parent confirms it. */
export function describeDirectApproval({ stars }: TaskInstance, childName: string): string {
  return `This marks the task as done. ${childName} gets ${formatCount(stars, 'star')}, which cannot be taken back.`;
}
