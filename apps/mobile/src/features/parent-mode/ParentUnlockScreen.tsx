import { useHouseholdClient, useHouseholdState } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { PinEntry } from '../../components/PinEntry';
import { StackScreen } from '../../components/StackScreen';
import { useAppTheme } from '../../theme/theme';

/** Below this window height, the introduction would push the PIN pad off the screen. */
const MIN_HEIGHT_FOR_INTRODUCTION = 660;

export function ParentUnlockScreen(): ReactElement {
  const { parentAccess } = useHouseholdClient();
  const { pin } = useHouseholdState().household;
  const { isLargeText } = useAppTheme();
  const { height } = useWindowDimensions();

  if (pin === null) {
    return (
      <StackScreen title="Parent mode">
        <EmptyState
          picture="locked"
          title="There is no PIN yet"
          message="A parent chooses the PIN on the website, or in this app on their own phone. It is under “PIN and card”."
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Parent mode">
      <Column justify="center" style={{ flexGrow: 1 }}>
        {!isLargeText && height >= MIN_HEIGHT_FOR_INTRODUCTION && (
          <EmptyState
            size="section"
            picture="locked"
            title="This part is for parents"
            message="It is where they change tasks, rewards and contacts."
          />
        )}
      </Column>
      <PinEntry prompt="Parent enters PIN" onCorrect={parentAccess.unlockParentMode} />
    </StackScreen>
  );
}
