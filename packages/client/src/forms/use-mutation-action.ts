import { useState } from 'react';
import { useSubmitMutation } from '../household/hooks';
import type { SubmitMutation } from '../household/household-client';

export interface MutationStatus {
  isPending: boolean;
  /** Why the most recent mutation was rejected. */
  errorMessage: string | null;
}

interface MutationAction extends MutationStatus {
  submitMutation: SubmitMutation;
}

/** `submitMutation` with the pending and error state that a button needs. */
export function useMutationAction(): MutationAction {
  const submitMutation = useSubmitMutation();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  return {
    isPending,
    errorMessage,
    async submitMutation(name, input, parentKey) {
      setIsPending(true);
      setErrorMessage(null);
      const outcome = await submitMutation(name, input, parentKey);
      setIsPending(false);
      setErrorMessage(outcome.status === 'rejected' ? outcome.message : null);
      return outcome;
    },
  };
}
