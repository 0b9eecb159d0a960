import { deviceMessages } from '@daily-routine/client/devices/messages';
import { useNotificationPreferences } from '@daily-routine/client/devices/use-notification-preferences';
import { Stack, Switch } from '@mantine/core';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { ErrorState } from '../../components/ErrorState';
import { ListRow, RowList } from '../../components/ListRow';
import { LoadingSkeleton } from '../../components/LoadingSkeleton';
import { SectionCard } from '../../components/SectionCard';

function PreferenceList(): ReactElement {
  const { switches, hasFailed, retryLoading, saveErrorMessage } = useNotificationPreferences();
  if (switches === undefined) {
    return hasFailed ? (
      <ErrorState title={deviceMessages.preferencesLoadFailed} isCompact onRetry={retryLoading} />
    ) : (
      <LoadingSkeleton rowCount={2} />
    );
  }
  return (
    <Stack>
      <RowList>
        {switches.map(({ label, description, isOn, setIsOn }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            trailing={
              <Switch
                aria-label={label}
                checked={isOn}
                onChange={(event) => setIsOn(event.currentTarget.checked)}
              />
            }
          />
        ))}
      </RowList>
      {saveErrorMessage && <Banner tone="urgent" title={saveErrorMessage} />}
    </Stack>
  );
}

export function NotificationPreferencesSection(): ReactElement {
  return (
    <SectionCard
      title={deviceMessages.preferencesTitle}
      description={deviceMessages.preferencesDescription}
    >
      <PreferenceList />
    </SectionCard>
  );
}
