import { alertMessages } from '@daily-routine/client/alerts/messages';
import { useAlert } from '@daily-routine/client/alerts/use-alert';
import { useClient } from '@daily-routine/client/client-context';
import { type ReactElement, useEffect } from 'react';
import { useParams, useSearchParams } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingSkeleton } from '../../components/LoadingSkeleton';
import { PageHeader } from '../../components/PageHeader';
import { SectionCard } from '../../components/SectionCard';
import { AlertView } from './AlertView';

/** Selects the household that a link names, then drops the parameter so that switching child works. */
function HouseholdRedirect({ householdId }: { householdId: string }): null {
  const { selectHousehold } = useClient().households;
  const [, setSearchParams] = useSearchParams();
  useEffect(() => {
    setSearchParams({}, { replace: true });
    selectHousehold(householdId);
  }, [householdId, selectHousehold, setSearchParams]);
  return null;
}

function AlertLoader({ alertId }: { alertId: string }): ReactElement {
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

export function AlertPage(): ReactElement {
  const { alertId = '' } = useParams();
  const [searchParams] = useSearchParams();
  const householdId = searchParams.get('household');
  return householdId === null ? (
    <AlertLoader alertId={alertId} />
  ) : (
    <HouseholdRedirect householdId={householdId} />
  );
}
