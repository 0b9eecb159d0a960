import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { StackScreen } from '../../components/StackScreen';
import { useReturnToToday } from '../today/use-return-to-today';

const title = 'This task is not planned any more.';
const message = 'You do not need to do it.';

/** Replaces a task's screen when a parent has deleted, paused or moved the task. */
export function UnplannedTask(): ReactElement {
  const returnToToday = useReturnToToday();
  return (
    <StackScreen
      title="Task"
      action={<ReadAloudButton text={`${title} ${message}`} />}
      footer={<Button icon="sun" label="Go to Today" onPress={returnToToday} />}
    >
      <EmptyState picture="spiral-calendar" title={title} message={message} />
    </StackScreen>
  );
}
