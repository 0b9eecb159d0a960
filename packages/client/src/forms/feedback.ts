import type { Outcome } from '@daily-routine/domain/sync/schemas';

/** Receives the result of an action as text for the user. */
export interface Feedback {
  onSuccess(message: string): void;
  onError?(message: string): void;
}

export function reportOutcome(outcome: Outcome, successMessage: string, feedback: Feedback): void {
  if (outcome.status === 'applied') {
    feedback.onSuccess(successMessage);
  } else {
    feedback.onError?.(outcome.message);
  }
}
