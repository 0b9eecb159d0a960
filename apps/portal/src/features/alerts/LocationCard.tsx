import { useAlertDetails } from '@daily-routine/client/alerts/use-alert-details';
import type { Alert } from '@daily-routine/domain/alerts/schemas';
import { Box, type BoxProps, Button, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { SectionCard } from '../../components/SectionCard';
import { HouseholdMap } from '../maps/HouseholdMap';

interface LocationCardProps {
  alert: Alert;
  title?: string;
  description?: string;
  mapHeight: BoxProps['h'];
}

export function LocationCard({ alert, mapHeight, ...cardProps }: LocationCardProps): ReactElement {
  const { location, noLocationReason } = useAlertDetails(alert);
  if (location === null) {
    return (
      <SectionCard {...cardProps}>
        <EmptyState
          isCompact
          picture="world-map"
          title="Location unknown"
          description={noLocationReason}
        />
      </SectionCard>
    );
  }
  return (
    <SectionCard {...cardProps}>
      <HouseholdMap
        accessibilityLabel={`Map: ${location.title}`}
        markers={location.markers}
        height={mapHeight}
        isInteractive
      />
      <Group mt="md" justify="space-between">
        <Box flex="1 1 12rem" miw={0}>
          <Text size="lg" fw={500}>
            {location.title}
          </Text>
          <Text size="sm" c="dimmed">
            {location.detail}
          </Text>
          {location.staleWarning !== null && (
            <Text size="sm" fw={500} c="var(--color-urgent)">
              {location.staleWarning}
            </Text>
          )}
        </Box>
        <Button
          component="a"
          href={location.directionsUrl}
          target="_blank"
          rel="noreferrer"
          variant="light"
          rightSection={<Icon name="arrow-square-out" size={18} />}
        >
          Directions
        </Button>
      </Group>
    </SectionCard>
  );
}
