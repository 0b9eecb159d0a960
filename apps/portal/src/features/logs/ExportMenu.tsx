import { formatQueryString } from '@daily-routine/client/api/api-client';
import { useHouseholdClient, useToday } from '@daily-routine/client/household/hooks';
import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import { serializeLogFilters, type LogFilters } from '@daily-routine/domain/feelings/log-filters';
import { getCsvExportPath, type CsvExportName } from '@daily-routine/domain/insights/endpoints';
import { Button, Menu } from '@mantine/core';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { useDownload } from '../../components/use-download';

/** Downloads the history that matches `filters` as CSV. */
export function ExportMenu({ filters }: { filters: LogFilters }): ReactElement {
  const { downloadFile, isDownloading } = useDownload(MINUTE_MS);
  const { householdId } = useHouseholdClient();
  const today = useToday();
  const queryString = formatQueryString(serializeLogFilters(filters));
  const hasDates = filters.startDate !== undefined || filters.endDate !== undefined;

  function downloadCsv(name: CsvExportName): void {
    downloadFile({
      path: getCsvExportPath(householdId, name) + queryString,
      fileName: `${name}-${today}.csv`,
    });
  }

  return (
    <Menu>
      <Menu.Target>
        <Button
          variant="default"
          aria-busy={isDownloading}
          leftSection={<Icon name="download-simple" />}
        >
          {isDownloading ? 'Exporting…' : 'Export'}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item leftSection={<Icon name="file-csv" />} onClick={() => downloadCsv('feelings')}>
          {queryString === '' ? 'All feelings' : 'These feelings'} (CSV)
        </Menu.Item>
        <Menu.Item leftSection={<Icon name="file-csv" />} onClick={() => downloadCsv('tasks')}>
          {hasDates ? 'Task history for these dates' : 'All task history'} (CSV)
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
