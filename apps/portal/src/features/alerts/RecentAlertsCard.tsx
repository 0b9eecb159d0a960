import { listAlertMarkers } from '@daily-routine/client/alerts/alert-location';
import { alertMessages } from '@daily-routine/client/alerts/messages';
import { useRecentAlerts } from '@daily-routine/client/alerts/use-alert-summaries';
import { Box, Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { SectionCard } from '../../components/SectionCard';
import { HouseholdMap } from '../maps/HouseholdMap';
import { AlertList } from './AlertList';

const RECENT_ALERT_COUNT = 3;

export function RecentAlertsCard(): ReactElement {
  const summaries = useRecentAlerts(RECENT_ALERT_COUNT);
  const markers = summaries[0] === undefined ? [] : listAlertMarkers(summaries[0].alert);
  return (
    <SectionCard
      title="Recent alerts"
      action={
        <Button component={Link} to="/alerts" variant="subtle" size="sm">
          Open inbox
        </Button>
      }
    >
      {markers.length > 0 && (
        <Box mb="xs">
          <HouseholdMap
            accessibilityLabel="Map of the latest alert"
            markers={markers}
            isInteractive={false}
            height={160}
          />
        </Box>
      )}
      {summaries.length === 0 ? (
        <EmptyState isCompact picture="bell" title={alertMessages.noRecentAlerts} />
      ) : (
        <AlertList summaries={summaries} />
      )}
    </SectionCard>
  );
}
