import { useClient } from '@daily-routine/client/client-context';
import { useEffect, type ReactElement } from 'react';
import { Outlet, useSearchParams } from 'react-router';

/** Selects the household that `?household=` names, then drops the parameter so that switching child works. */
export function HouseholdLinkGuard(): ReactElement | null {
  const { selectHousehold } = useClient().households;
  const [searchParams, setSearchParams] = useSearchParams();
  const householdId = searchParams.get('household');

  useEffect(() => {
    if (householdId !== null) {
      setSearchParams({}, { replace: true });
      selectHousehold(householdId);
    }
  }, [householdId, selectHousehold, setSearchParams]);

  return householdId === null ? <Outlet /> : null;
}
