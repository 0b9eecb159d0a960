import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { lazy, Suspense, type ReactElement } from 'react';
import { Icon } from '../../components/Icon';

const TaskDialog = lazy(async () => ({ default: (await import('./TaskDialog')).TaskDialog }));

/** Loads the task editor on demand, which keeps the form libraries out of the dashboard's chunk. */
export function NewTaskButton(): ReactElement {
  const [isOpen, { open, close }] = useDisclosure();

  return (
    <>
      <Button leftSection={<Icon name="plus" />} onClick={open}>
        New task
      </Button>
      <Suspense>{isOpen && <TaskDialog source={{ kind: 'new' }} onClose={close} />}</Suspense>
    </>
  );
}
