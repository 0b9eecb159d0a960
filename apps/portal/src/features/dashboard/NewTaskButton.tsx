import { useSyncStatus } from '@daily-routine/client/sync/hooks';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Suspense, type ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { TaskDialog } from './lazy-dialogs';

export function NewTaskButton(): ReactElement {
  const [isOpen, { open, close }] = useDisclosure();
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
