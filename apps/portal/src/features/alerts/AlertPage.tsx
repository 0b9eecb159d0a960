import { alertMessages } from '@daily-routine/client/alerts/messages';
import { useAlert } from '@daily-routine/client/alerts/use-alert';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingSkeleton } from '../../components/LoadingSkeleton';
import { PageHeader } from '../../components/PageHeader';
import { SectionCard } from '../../components/SectionCard';
import { AlertView } from './AlertView';

export function AlertPage(): ReactElement {
  const { alertId = '' } = useParams();
  const result = useAlert(alertId);
  if (result.status === 'success') {
    return <AlertView key={alertId} alert={result.alert} />;
  }
  return (
    <>
      <PageHeader title="Alert" backLink={{ to: '/alerts', label: 'Alerts' }} />
      <SectionCard>
        {result.status === 'loading' && <LoadingSkeleton />}
        {result.status === 'error' && <ErrorState onRetry={result.retryLoading} />}
        {result.status === 'not_found' && (
          <EmptyState
            picture="magnifying-glass-tilted-left"
            title={alertMessages.notFoundTitle}
            description={alertMessages.notFoundDescription}
          />
        )}
      </SectionCard>
    </>
  );
}
