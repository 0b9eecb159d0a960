import type { AlertSummary } from '@daily-routine/client/alerts/use-alert-summaries';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { useAppNavigation } from '../../navigation/use-app-navigation';

export function AlertRow({ summary }: { summary: AlertSummary }): ReactElement {
  const navigation = useAppNavigation();
  const badge = summary.needsAttention ? (
    <Badge label="Reply" background="urgent" color="onUrgent" />
  ) : (
    <Badge label="New" background="primaryContainer" color="primary" />
  );
  return (
    <ListRow
      hasChevron
      leading={<PictureTile picture={summary.picture} />}
      title={summary.label}
      titleColor={summary.needsAttention ? 'urgent' : undefined}
      subtitle={summary.subtitle}
      trailing={summary.isUnseen && badge}
      onPress={() => navigation.navigate('Alert', { alertId: summary.alert.id })}
    />
  );
}
