import { useHouseholdClient } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ChildSwitcher, type ChildSwitcherProps } from './ChildSwitcher';

/** The button beside the title of each parent tab: Lock on the child's phone, else the switcher. */
export function ParentTabAction(switcherProps: ChildSwitcherProps): ReactElement {
  const { role, parentAccess } = useHouseholdClient();
  if (role === 'parent') {
    return <ChildSwitcher {...switcherProps} />;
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
