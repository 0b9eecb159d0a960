import { useClient } from '@daily-routine/client/client-context';
import { useChildName, useHouseholdState } from '@daily-routine/client/household/hooks';
import { useAccount } from '@daily-routine/client/session/hooks';
import { Text, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useMatch, useNavigate } from 'react-router';
import { Avatar } from '../components/Avatar';
import { Icon } from '../components/Icon';
import classes from './Sidebar.module.css';

function ChildLabel({ name, caption }: { name: string; caption: string }): ReactElement {
  return (
    <>
      <Avatar name={name} />
      <span className={classes.text}>
        <Text span size="lg" fw={500} truncate>
          {name}
        </Text>
        <Text span size="sm" c="dimmed" truncate>
          {caption}
        </Text>
      </span>
    </>
  );
}

/** An alert belongs to one child, so switching from its page opens the other child's inbox. */
function useSwitchHousehold(): (householdId: string) => void {
  const { selectHousehold } = useClient().households;
  const navigate = useNavigate();
  const isAlertOpen = useMatch('/alerts/:alertId') !== null;
  return isAlertOpen
    ? (householdId) => void navigate(`/alerts?household=${householdId}`)
    : selectHousehold;
}

export function ChildSwitcher(): ReactElement {
  const switchHousehold = useSwitchHousehold();
  const { household } = useHouseholdState();
  const childName = useChildName();
  const otherHouseholds = useAccount().households.filter(({ id }) => id !== household.id);
  const [isExpanded, { toggle }] = useDisclosure();

  if (otherHouseholds.length === 0) {
    return (
      <div className={classes.switcher}>
        <div className={classes.child}>
          <ChildLabel name={childName} caption={household.name} />
        </div>
      </div>
    );
  }
  return (
    <div className={classes.switcher}>
      <UnstyledButton className={classes.child} aria-expanded={isExpanded} onClick={toggle}>
        <ChildLabel name={childName} caption="Switch child" />
        <Icon name="caret-up-down" />
      </UnstyledButton>
      {isExpanded &&
        otherHouseholds.map((other) => (
          <UnstyledButton
            key={other.id}
            className={classes.child}
            onClick={() => switchHousehold(other.id)}
          >
            <ChildLabel name={other.childName ?? other.name} caption={other.name} />
          </UnstyledButton>
        ))}
    </div>
  );
}
