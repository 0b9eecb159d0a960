import { getErrorMessage } from '@daily-routine/client/api/error-message';
import { useClient } from '@daily-routine/client/client-context';
import { useHouseholdClient, useToday } from '@daily-routine/client/household/hooks';
import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import { getHouseholdExportPath } from '@daily-routine/domain/household/endpoints';
import { Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowList } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { showErrorToast, showSuccessToast } from '../../components/toasts';
import { saveFile } from '../logs/save-file';

/** Long enough for 200 photos on a slow connection. */
const DOWNLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

export function DataSection(): ReactElement {
  const { api } = useClient();
  const { householdId } = useHouseholdClient();
  const today = useToday();

  const download = useMutation({
    async mutationFn() {
      const file = await api.sendRequest({
        method: 'GET',
        path: getHouseholdExportPath(householdId),
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
        readBody: (response) => response.blob(),
      });
      saveFile(file, `daily-routine-${today}.json`);
    },
    onSuccess: () => showSuccessToast('The file is in your downloads.'),
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });

  return (
    <SectionCard
      title="Your data"
      description="To have all of it deleted, ask your support contact."
    >
      <RowList>
        <ListRow
          leading={<IconTile name="download-simple" tint="yellow" />}
          title="Download all data"
          subtitle="One JSON file, with every task, feeling, alert and photo. Keep it somewhere private."
          trailing={
            <Button
              variant="light"
              size="sm"
              loading={download.isPending}
              onClick={() => download.mutate()}
            >
              Download
            </Button>
          }
        />
      </RowList>
    </SectionCard>
  );
}
