import { useHouseholdClient } from '@daily-routine/client/household/hooks';
import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Column } from '../../components/Layout';
import { UserActivityContext } from '../../components/user-activity';
import { navigationRef } from '../../navigation/navigation-ref';
import { useAndroidBack } from '../../navigation/use-android-back';
import { PlatformContext, usePlatform } from '../../platform/platform-context';
import { createAutoLock } from './auto-lock';

function AutoLockProvider({ children }: PropsWithChildren): ReactElement {
  const platform = usePlatform();
  const { lockParentMode } = useHouseholdClient().parentAccess;
  const [autoLock] = useState(() => createAutoLock(platform, lockParentMode));
  const goBackOrLock = useCallback(
    () => (navigationRef.canGoBack() ? navigationRef.goBack() : lockParentMode()),
    [lockParentMode],
  );

  useEffect(() => autoLock.startWatching(), [autoLock]);
  useAndroidBack(goBackOrLock);

  return (
    <PlatformContext value={autoLock.platform}>
      <UserActivityContext value={autoLock.recordActivity}>
        <Column flex={1} onTouchStart={autoLock.recordActivity}>
          {children}
        </Column>
      </UserActivityContext>
    </PlatformContext>
  );
}

/** Locks parent mode on the child's phone. A parent's own phone never locks. */
export function ParentModeGuard({ children }: PropsWithChildren): ReactNode {
  const { role } = useHouseholdClient();
  return role === 'child' ? <AutoLockProvider>{children}</AutoLockProvider> : children;
}
