import { useHouseholdClient, useToday } from '@daily-routine/client/household/hooks';
import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import { getHouseholdExportPath } from '@daily-routine/domain/household/endpoints';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowList } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { useDownload } from '../../components/use-download';

/** Long enough for 200 photos on a slow connection. */
const DOWNLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

export function DataSection(): ReactElement {
  const { downloadFile, isDownloading } = useDownload(DOWNLOAD_TIMEOUT_MS);
  const { householdId } = useHouseholdClient();
  const today = useToday();
  const request = {
    path: getHouseholdExportPath(householdId),
    fileName: `daily-routine-${today}.json`,
  };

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
              loading={isDownloading}
              onClick={() => downloadFile(request)}
            >
              Download
            </Button>
          }
        />
      </RowList>
    </SectionCard>
  );
}
