import { useDashboard } from '@daily-routine/client/dashboard/use-dashboard';
import type { PropsWithChildren, ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, EqualColumns, Row } from '../../components/Layout';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/use-app-navigation';

interface SummaryTileProps extends PropsWithChildren {
  value: string;
  label: string;
  onPress: () => void;
}

function SummaryTile({ value, label, onPress, children }: SummaryTileProps): ReactElement {
  return (
    <Card
      onPress={onPress}
      aria-label={`${value} ${label}`}
      style={{ flexGrow: 1, justifyContent: 'center' }}
    >
      <Row gap="md">
        {children}
        <Column flex={1}>
          <Text variant="title">{value}</Text>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function SummaryTiles(): ReactElement {
  const navigation = useAppNavigation();
  const { doneCount, taskCount, starBalance } = useDashboard();
  const hasTasks = taskCount > 0;

  return (
    <EqualColumns gap="sm">
      <SummaryTile
        value={hasTasks ? `${doneCount} of ${taskCount}` : '0'}
        label={hasTasks ? 'tasks done' : 'tasks today'}
        onPress={() => navigation.popTo('ParentTabs', { screen: 'Tasks' })}
      >
        <ProgressRing progress={hasTasks ? doneCount / taskCount : 0} size={42} strokeWidth={7} />
      </SummaryTile>
      <SummaryTile
        value={String(starBalance)}
        label={starBalance === 1 ? 'star' : 'stars'}
        onPress={() => navigation.navigate('StarHistory')}
      >
        <Icon name="star" weight="fill" size={42} color="star" />
      </SummaryTile>
    </EqualColumns>
  );
}
