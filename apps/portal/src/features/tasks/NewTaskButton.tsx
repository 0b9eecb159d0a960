import { useSyncStatus } from '@daily-routine/client/sync/hooks';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { lazy, Suspense, type ReactElement } from 'react';
import { Icon } from '../../components/Icon';

const TaskDialog = lazy(async () => ({ default: (await import('./TaskDialog')).TaskDialog }));

/** Loads the task editor on demand, which keeps the form libraries out of the dashboard's chunk. */
export function NewTaskButton(): ReactElement {
  const [isOpen, { open, close }] = useDisclosure();
  // The chunk cannot load offline. The shell's banner gives the reason.
  const { isOffline } = useSyncStatus();

  return (
    <>
      <Button leftSection={<Icon name="plus" />} disabled={isOffline} onClick={open}>
        New task
      </Button>
      <Suspense>{isOpen && <TaskDialog source={{ kind: 'new' }} onClose={close} />}</Suspense>
    </>
  );
}
