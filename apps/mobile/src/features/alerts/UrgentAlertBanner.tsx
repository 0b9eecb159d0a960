import { type UrgentAlert, useUrgentAlerts } from '@daily-routine/client/alerts/use-urgent-alerts';
import { useHouseholdClient } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useAnnouncement } from '../../components/use-announcement';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { openNotificationTarget } from '../notifications/pending-target';

function UrgentAlertCard({ alert }: { alert: UrgentAlert }): ReactElement {
  const navigation = useAppNavigation();
  const selectedHousehold = useHouseholdClient();
  const { householdId, alertId, title, detail, isPractice } = alert;
  useAnnouncement(title);

  function openAlert(): void {
    if (householdId === selectedHousehold.householdId) {
      navigation.navigate('Alert', { alertId });
    } else {
      openNotificationTarget({ type: 'alert', householdId, alertId });
    }
  }

  return (
    <Card padding="none" background={isPractice ? 'starContainer' : 'urgentContainer'}>
      <ListRow
        hasChevron
        icon="lifebuoy"
        title={title}
        titleColor={isPractice ? 'onStarContainer' : 'urgent'}
        subtitle={detail}
        onPress={openAlert}
      />
    </Card>
  );
}

interface UrgentAlertBannerProps {
  /** For a screen that lists this household's alerts itself. */
  excludedHouseholdId?: string;
}

/** Shows the unanswered alerts of all the parent's households. Renders nothing if there are none. */
export function UrgentAlertBanner({ excludedHouseholdId }: UrgentAlertBannerProps): ReactElement[] {
  return useUrgentAlerts()
    .filter(({ householdId }) => householdId !== excludedHouseholdId)
    .map((alert) => <UrgentAlertCard key={alert.alertId} alert={alert} />);
}
