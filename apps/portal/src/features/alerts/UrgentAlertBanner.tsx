import { useUrgentAlerts } from '@daily-routine/client/alerts/use-urgent-alerts';
import { Button, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link, useMatch } from 'react-router';
import { Banner } from '../../components/Banner';
import { useTitlePrefix } from '../../components/use-page-title';
import classes from './alerts.module.css';

/** Shows the unanswered alerts of all the parent's households, except the one that is open. */
export function UrgentAlertBanner(): ReactElement | null {
  const openAlertId = useMatch('/alerts/:alertId')?.params.alertId;
  const alerts = useUrgentAlerts().filter(({ alertId }) => alertId !== openAlertId);
  useTitlePrefix(alerts[0] === undefined ? null : `(!) ${alerts[0].title}`);
  if (alerts.length === 0) {
    return null;
  }
  return (
    <Stack gap="sm" className={classes.urgentBanners}>
      {alerts.map(({ householdId, alertId, title, detail, isPractice }) => (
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
      ))}
    </Stack>
  );
}
