import type { Task } from '@daily-routine/domain/tasks/schemas';
import { reportOutcome, type Feedback } from '../forms/feedback';
import { useMutationAction, type MutationStatus } from '../forms/use-mutation-action';

interface TaskActions extends MutationStatus {
  togglePaused(): Promise<void>;
  deleteTask(): Promise<void>;
}

export function useTaskActions(task: Task, feedback: Feedback): TaskActions {
  const { submitMutation, ...status } = useMutationAction();

  return {
    ...status,
    async togglePaused() {
      const paused = !task.paused;
      const outcome = await submitMutation('updateTask', { taskId: task.id, fields: { paused } });
      reportOutcome(outcome, paused ? 'Task paused' : 'Task resumed', feedback);
    },
    async deleteTask() {
      const outcome = await submitMutation('deleteTask', { taskId: task.id });
      reportOutcome(outcome, 'Task deleted', feedback);
    },
  };
}
