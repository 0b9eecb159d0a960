import type { Feedback } from '@daily-routine/client/forms/feedback';
import { usePlatform } from '../../platform/platform-context';

/** Reports the result of a parent's action in a toast. */
export function useToastFeedback(): Feedback {
  const { toast } = usePlatform();
  return {
    onSuccess: (message) => toast.show(message),
    onError: (message) => toast.show(message, 'error'),
  };
}
