import { useUrgentAlerts, type UrgentAlert } from '@daily-routine/client/alerts/use-urgent-alerts';
import { Button, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link, useMatch } from 'react-router';
import { Banner } from '../../components/Banner';
import { useTitlePrefix } from '../../components/use-page-title';
import classes from './Alerts.module.css';

function useBannerAlerts(): UrgentAlert[] {
  const openAlertId = useMatch('/alerts/:alertId')?.params.alertId;
  return useUrgentAlerts().filter(({ alertId }) => alertId !== openAlertId);
}

/** Shows the unanswered alerts of all the parent's households, except the one that is open. */
export function UrgentAlertList(): ReactElement[] {
  return useBannerAlerts().map(({ householdId, alertId, title, detail, isPractice }) => (
    <Banner
      key={alertId}
      tone={isPractice ? 'warning' : 'urgent'}
      icon="lifebuoy"
      title={title}
      action={
        <Button
          component={Link}
          to={`/alerts/${alertId}?household=${householdId}`}
          color={isPractice ? 'star' : 'urgent'}
        >
          Open and reply
        </Button>
      }
    >
      {detail}
    </Banner>
  ));
}

/** Keeps the alerts at the top of the page, and puts the first one in the document title. */
export function UrgentAlertBanner(): ReactElement | null {
  const [firstAlert] = useBannerAlerts();
  useTitlePrefix(firstAlert === undefined ? null : `(!) ${firstAlert.title}`);

  if (firstAlert === undefined) {
    return null;
  }
  return (
    <Stack gap="sm" className={classes.urgentBanners}>
      <UrgentAlertList />
    </Stack>
  );
}
