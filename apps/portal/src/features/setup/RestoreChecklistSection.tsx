import { settingsMessages } from '@daily-routine/client/settings/messages';
import { useRestoreChecklist } from '@daily-routine/client/setup/use-setup-checklist';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowList } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { toastFeedback } from '../../components/toasts';

/** Renders nothing unless the checklist is hidden and has steps left. */
export function RestoreChecklistSection(): ReactElement | null {
  const restoreChecklist = useRestoreChecklist(toastFeedback);

  if (restoreChecklist === null) {
    return null;
  }
  return (
    <SectionCard>
      <RowList>
        <ListRow
          leading={<IconTile name="list-checks" />}
          title={settingsMessages.checklist.label}
          subtitle={settingsMessages.checklist.description}
          trailing={
            <Button variant="light" size="sm" onClick={restoreChecklist}>
              Show it
            </Button>
          }
        />
      </RowList>
    </SectionCard>
  );
}
