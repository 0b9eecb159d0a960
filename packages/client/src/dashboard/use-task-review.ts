import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { formatCount } from '../format/text';
import { reportOutcome, type Feedback } from '../forms/feedback';
import { useMutationAction, type MutationStatus } from '../forms/use-mutation-action';
import { useChildName } from '../household/hooks';

interface TaskReview extends MutationStatus {
  /** Pays the stars that each instance shows. Stops at the first rejection. */
  approveInstances(instances: TaskInstance[]): Promise<void>;
  /** Answers "Not yet". `reason` can be empty. */
  returnInstance(instance: TaskInstance, reason: string): Promise<void>;
}

export function useTaskReview(feedback: Feedback): TaskReview {
  const { submitMutation, ...status } = useMutationAction();
  const childName = useChildName();

  return {
    ...status,
    async approveInstances(instances) {
      for (const { taskId, date, stars } of instances) {
        const outcome = await submitMutation('validateTask', { taskId, date, stars });
        if (outcome.status === 'rejected') {
          feedback.onError?.(outcome.message);
          return;
        }
      }
      const starCount = instances.reduce((sum, instance) => sum + instance.stars, 0);
      feedback.onSuccess(`Approved. ${childName} earned ${formatCount(starCount, 'star')}.`);
    },
    async returnInstance({ taskId, date, title }, reason) {
      const outcome = await submitMutation('returnTask', { taskId, date, reason });
      reportOutcome(outcome, `“${title}” was sent back.`, feedback);
    },
  };
}
