import { formatCount } from '@daily-routine/client/format/text';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { findRow } from '@daily-routine/domain/household/selectors';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import type { TaskInstance, TaskStep } from '@daily-routine/domain/tasks/schemas';
import { getTaskChange, type TaskChange } from '@daily-routine/domain/tasks/task-change';
import { useDisplaySettings } from '../../theme/display-settings';
import { useAppTheme } from '../../theme/theme';
import { joinSentences } from './join-sentences';

interface TaskDetails {
  steps: TaskStep[];
  dueTimeText: string;
  /** "4 steps · Earns 3 stars". Empty if the task has no steps and stars are hidden. */
  summary: string;
  /** "New" or "New time. It was 8:00". */
  changeLabel: string | null;
  /** A parent's "Not yet" answer. `message` is their reason, if they gave one. */
  parentAnswer: { title: string; message?: string } | null;
  spokenText: string;
}

function describeChange(change: TaskChange, formatTime: (time: string) => string): string {
  return change.kind === 'new' ? 'New' : `New time. It was ${formatTime(change.previousDueTime)}`;
}

function describeParentAnswer(
  state: HouseholdState,
  { returnReason, returnedByUserId }: TaskInstance,
): TaskDetails['parentAnswer'] {
  if (returnReason === null) {
    return null;
  }
  const parent = state.members.find((member) => member.id === returnedByUserId);
  return {
    title: `${parent?.displayName ?? 'Your parent'} says: not yet`,
    message: returnReason || undefined,
  };
}

/** Returns what the child is told about `instance`, on screen and aloud. */
export function useTaskDetails(instance: TaskInstance): TaskDetails {
  const state = useHouseholdState();
  const { formatTime } = useFormatters();
  const { isLargeText } = useAppTheme();
  const { hidesStars } = useDisplaySettings().settings;

  const steps = findRow(state, 'tasks', instance.taskId)?.steps ?? [];
  const dueTimeText = formatTime(instance.dueTime);
  const change = getTaskChange(state, instance);
  const changeLabel = change && describeChange(change, formatTime);
  const parentAnswer = describeParentAnswer(state, instance);
  const facts = [
    steps.length === 0 ? null : formatCount(steps.length, 'step'),
    hidesStars
      ? null
      : `${instance.state === 'done' ? 'Earned' : 'Earns'} ${formatCount(instance.stars, 'star')}`,
  ].filter((fact) => fact !== null);

  return {
    steps,
    dueTimeText,
    changeLabel,
    parentAnswer,
    summary: facts.join(isLargeText ? '\n' : ' · '),
    spokenText: joinSentences([
      `${instance.title} at ${dueTimeText}`,
      changeLabel,
      parentAnswer?.title,
      parentAnswer?.message,
      ...facts,
    ]),
  };
}
