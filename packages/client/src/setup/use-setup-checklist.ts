import { useEffect, useRef } from 'react';
import { useDeviceSummary } from '../devices/use-device-summary';
import { reportOutcome, type Feedback } from '../forms/feedback';
import {
  useChildName,
  useHouseholdClient,
  useHouseholdState,
  useSubmitMutation,
} from '../household/hooks';
import { listSetupSteps, type SetupStep } from './setup-steps';

interface SetupChecklist {
  steps: SetupStep[];
  doneCount: number;
  /** The first step that is not done. */
  nextStep: SetupStep;
  hideChecklist(): Promise<void>;
}

function useSetupSteps(): SetupStep[] {
  const { role } = useHouseholdClient();
  const childPhone = useDeviceSummary().data?.childPhone ?? null;
  return listSetupSteps(
    useHouseholdState(),
    useChildName(),
    role === 'child' || childPhone !== null,
  );
}

/**
 * Returns null once the checklist is complete or hidden. Completion is stored in the household, so
 * that deleting the last reward, or the practice alert leaving the snapshot, does not reopen it.
 */
export function useSetupChecklist(feedback: Feedback): SetupChecklist | null {
  const { isSetupFinished } = useHouseholdState().household;
  const submitMutation = useSubmitMutation();
  const steps = useSetupSteps();
  const nextStep = steps.find((step) => !step.isDone);
  const isJustCompleted = nextStep === undefined && !isSetupFinished;
  // A rejection makes `isJustCompleted` true again, which must not start a loop of retries.
  const hasSubmitted = useRef(false);

  useEffect(() => {
    if (isJustCompleted && !hasSubmitted.current) {
      hasSubmitted.current = true;
      feedback.onSuccess('Set-up is complete.');
      void submitMutation('updateHouseholdSettings', { isSetupFinished: true });
    }
  }, [isJustCompleted, submitMutation, feedback]);

  if (nextStep === undefined || isSetupFinished) {
    return null;
  }
  return {
    steps,
    nextStep,
    doneCount: steps.filter((step) => step.isDone).length,
    async hideChecklist() {
      const outcome = await submitMutation('updateHouseholdSettings', { isSetupFinished: true });
      reportOutcome(outcome, 'Hidden. It is in Settings.', feedback);
    },
  };
}

/** Returns the action that shows a hidden checklist again, or null if there is nothing to show. */
export function useRestoreChecklist(feedback: Feedback): (() => Promise<void>) | null {
  const { isSetupFinished } = useHouseholdState().household;
  const submitMutation = useSubmitMutation();
  const hasOpenStep = useSetupSteps().some((step) => !step.isDone);

  async function restoreChecklist(): Promise<void> {
    const outcome = await submitMutation('updateHouseholdSettings', { isSetupFinished: false });
    reportOutcome(outcome, 'It is back on the dashboard.', feedback);
  }

  return isSetupFinished && hasOpenStep ? restoreChecklist : null;
}
