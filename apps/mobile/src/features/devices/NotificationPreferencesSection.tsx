import { deviceMessages } from '@daily-routine/client/devices/messages';
import { useNotificationPreferences } from '@daily-routine/client/devices/use-notification-preferences';
import { useHouseholdClient } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { ErrorState } from '../../components/ErrorState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';

function PreferenceList(): ReactElement {
  const { switches, hasFailed, retryLoading, saveErrorMessage } = useNotificationPreferences();
  if (switches === undefined) {
    return hasFailed ? (
      <ErrorState
        size="section"
        title={deviceMessages.preferencesLoadFailed}
        onRetry={retryLoading}
      />
    ) : (
      <LoadingState />
    );
  }
  return (
    <>
      <ListGroup>
        <ListRow title="Alerts" subtitle="These are always sent." />
        {switches.map(({ label, description, isOn, setIsOn }) => (
          <SwitchRow
            key={label}
            title={label}
            subtitle={description}
            value={isOn}
            onChange={setIsOn}
          />
        ))}
      </ListGroup>
      {saveErrorMessage !== null && <Banner tone="urgent" title={saveErrorMessage} />}
    </>
  );
}

/** Absent on the child's phone, where the PIN does not say which parent is present. */
export function NotificationPreferencesSection(): ReactElement | null {
  if (useHouseholdClient().role !== 'parent') {
    return null;
  }
  return (
    <>
      <SectionHeader title={deviceMessages.preferencesTitle} />
      <PreferenceList />
    </>
  );
}
