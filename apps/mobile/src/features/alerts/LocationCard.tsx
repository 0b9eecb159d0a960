import type { AlertDetails } from '@daily-routine/client/alerts/use-alert-details';
import { spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { Text } from '../../components/Text';
import { usePlatform } from '../../platform/platform-context';
import { useAppTheme } from '../../theme/theme';
import { HouseholdMap } from '../maps/HouseholdMap';

export function LocationCard({ details }: { details: AlertDetails }): ReactElement {
  const { linking, toast } = usePlatform();
  const { isLargeText } = useAppTheme();
  const { location, noLocationReason } = details;
  if (location === null) {
    return (
      <Card padding="xs">
        <ListRow
          leading={<PictureTile picture="world-map" />}
          title="Location unknown"
          subtitle={noLocationReason}
        />
      </Card>
    );
  }

  async function openDirections(url: string): Promise<void> {
    if (!(await linking.openUrl(url))) {
      toast.show('Directions did not open', 'error');
    }
  }

  const Caption = isLargeText ? Column : Row;
  return (
    <Card padding="none" gap="none">
      <HouseholdMap
        accessibilityLabel={`Map: ${location.title}`}
        markers={location.markers}
        isInteractive={false}
        height={190}
        style={{ borderRadius: 0 }}
      />
      <Caption gap="md" style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.md }}>
        <Column flex={isLargeText ? undefined : 1}>
          <Text selectable variant="heading">
            {location.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {location.detail}
          </Text>
          {location.staleWarning !== null && (
            <Text variant="caption" weight={500} color="urgent">
              {location.staleWarning}
            </Text>
          )}
        </Column>
        <Button
          variant="tonal"
          size="small"
          label="Directions"
          onPress={() => openDirections(location.directionsUrl)}
        />
      </Caption>
    </Card>
  );
}
