import { formatQueryString } from '@daily-routine/client/api/api-client';
import { getErrorMessage } from '@daily-routine/client/api/error-message';
import { useClient } from '@daily-routine/client/client-context';
import { useHouseholdClient, useToday } from '@daily-routine/client/household/hooks';
import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import { serializeLogFilters, type LogFilters } from '@daily-routine/domain/feelings/log-filters';
import { getCsvExportPath, type CsvExportName } from '@daily-routine/domain/insights/endpoints';
import { Button, Menu } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { showErrorToast, showSuccessToast } from '../../components/toasts';
import { saveFile } from './save-file';

/** Downloads the history that matches `filters` as CSV. */
export function ExportMenu({ filters }: { filters: LogFilters }): ReactElement {
  const { api } = useClient();
  const { householdId } = useHouseholdClient();
  const today = useToday();
  const queryString = formatQueryString(serializeLogFilters(filters));
  const hasDates = filters.startDate !== undefined || filters.endDate !== undefined;

  const download = useMutation({
    async mutationFn(name: CsvExportName) {
      const file = await api.sendRequest({
        method: 'GET',
        path: getCsvExportPath(householdId, name) + queryString,
        timeoutMs: MINUTE_MS,
        readBody: (response) => response.blob(),
      });
      saveFile(file, `${name}-${today}.csv`);
    },
    onSuccess: () => showSuccessToast('The file is in your downloads.'),
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });

  return (
    <Menu withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <Button
          variant="default"
          aria-busy={download.isPending}
          leftSection={<Icon name="download-simple" />}
        >
          {download.isPending ? 'Exporting…' : 'Export'}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item
          leftSection={<Icon name="file-csv" />}
          onClick={() => download.mutate('feelings')}
        >
          {queryString === '' ? 'All feelings' : 'These feelings'} (CSV)
        </Menu.Item>
        <Menu.Item leftSection={<Icon name="file-csv" />} onClick={() => download.mutate('tasks')}>
          {hasDates ? 'Task history for these dates' : 'All task history'} (CSV)
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
