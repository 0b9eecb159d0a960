import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { useSyncStatus } from '@daily-routine/client/sync/hooks';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Suspense, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { StarBadge } from '../../components/StarBadge';
import { InstanceState } from '../tasks/InstanceState';
import { MarkDoneDialog } from './lazy-dialogs';

export function DayTaskRow({ instance }: { instance: TaskInstance }): ReactElement {
  const { formatTime } = useFormatters();
  const [isDialogOpen, dialog] = useDisclosure();
  const { isOffline } = useSyncStatus();

  const markDoneButton = (
    <Button
      variant="subtle"
      size="sm"
      mr={-14}
      aria-label={`Mark done: ${instance.title}`}
      disabled={isOffline}
      onClick={dialog.open}
    >
      Mark done
    </Button>
  );
  const trailingByState = {
    todo: markDoneButton,
    missed: markDoneButton,
    awaiting: null,
    done: <StarBadge count={instance.stars} isSigned />,
  };

  return (
    <>
      <ListRow
        leading={<PictureTile picture={instance.icon} />}
        title={instance.title}
        subtitle={
          <>
            {formatTime(instance.dueTime)} · <InstanceState state={instance.state} />
            {instance.returnReason && <div>Not yet: “{instance.returnReason}”</div>}
          </>
        }
        trailing={trailingByState[instance.state]}
      />
      <Suspense>
        {isDialogOpen && <MarkDoneDialog instance={instance} onClose={dialog.close} />}
      </Suspense>
    </>
  );
}
