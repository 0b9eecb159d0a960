import { useHouseholdClient } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';

/** Renders nothing on a parent's own phone. */
export function LockButton(): ReactElement | null {
  const { role, parentAccess } = useHouseholdClient();
  if (role !== 'child') {
    return null;
  }
  return (
    <Button
      variant="surface"
      size="small"
      icon="lock-simple"
      label="Lock"
      onPress={parentAccess.lockParentMode}
    />
  );
}
