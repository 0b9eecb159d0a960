import { setupMessages } from '@daily-routine/client/setup/messages';
import type { SetupStep, SetupStepId } from '@daily-routine/client/setup/setup-steps';
import { useSetupChecklist } from '@daily-routine/client/setup/use-setup-checklist';
import { useSyncStatus } from '@daily-routine/client/sync/hooks';
import { Button, Stack, Text, UnstyledButton } from '@mantine/core';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { PictureTile } from '../../components/PictureTile';
import { SectionCard } from '../../components/SectionCard';
import { toastFeedback } from '../../components/toasts';
import classes from './SetupChecklist.module.css';

// Loaded on demand, to keep the forms and the map out of the dashboard's chunk.
const SetupStepDialog = lazy(async () => ({
  default: (await import('./SetupStepDialog')).SetupStepDialog,
}));

interface StepTileProps {
  step: SetupStep;
  isNext: boolean;
  onOpen: () => void;
}

function StepTile({ step, isNext, onOpen }: StepTileProps): ReactElement {
  const { isOffline } = useSyncStatus();

  // A finished step stays focusable, because its dialog returns the focus to it.
  return (
    <UnstyledButton
      className={classes.step}
      aria-current={isNext && 'step'}
      aria-disabled={step.isDone}
      disabled={isOffline}
      onClick={step.isDone ? undefined : onOpen}
    >
      {step.isDone ? <IconTile name="check" /> : <PictureTile picture={step.picture} />}
      <Stack component="span" gap={2} miw={0}>
        <Text span size="md" fw={500} lh={1.25} c={step.isDone ? 'dimmed' : undefined}>
          {step.title}
        </Text>
        <Text span size="sm" c="dimmed">
          {step.isDone ? 'Done' : step.description}
        </Text>
      </Stack>
    </UnstyledButton>
  );
}

/** Each step opens its form over the dashboard, so that a new parent never has to find the way back. */
export function SetupChecklist(): ReactElement {
  const checklist = useSetupChecklist(toastFeedback);
  const [openStepId, setOpenStepId] = useState<SetupStepId | null>(null);

  return (
    <>
      {checklist && (
        <SectionCard
          title={setupMessages.title}
          description={setupMessages.getProgress(checklist.doneCount, checklist.steps.length)}
          action={
            <Button
              variant="subtle"
              size="sm"
              aria-label={setupMessages.hideLabel}
              onClick={checklist.hideChecklist}
            >
              Hide
            </Button>
          }
        >
          <div className={classes.progress} aria-hidden>
            {checklist.steps.map((step, index) => (
              <span key={step.id} data-filled={index < checklist.doneCount} />
            ))}
          </div>
          <ol className={classes.steps}>
            {checklist.steps.map((step) => (
              <li key={step.id}>
                <StepTile
                  step={step}
                  isNext={step === checklist.nextStep}
                  onOpen={() => setOpenStepId(step.id)}
                />
              </li>
            ))}
          </ol>
        </SectionCard>
      )}
      <Suspense>
        {openStepId && <SetupStepDialog stepId={openStepId} onClose={() => setOpenStepId(null)} />}
      </Suspense>
    </>
  );
}
