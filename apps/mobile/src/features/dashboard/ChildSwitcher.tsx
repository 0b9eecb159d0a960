import { useClient } from '@daily-routine/client/client-context';
import { useHouseholdClient } from '@daily-routine/client/household/hooks';
import { useAccount } from '@daily-routine/client/session/hooks';
import { useState, type ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SelectionMark } from '../parent-mode/SelectionMark';

/** Renders nothing for a parent of one child. */
export function ChildSwitcher(): ReactElement | null {
  const { selectHousehold } = useClient().households;
  const { householdId } = useHouseholdClient();
  const { households } = useAccount();
  const [isOpen, setIsOpen] = useState(false);

  if (households.length < 2) {
    return null;
  }
  return (
    <>
      <IconButton icon="arrows-left-right" label="Switch child" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Switch child" onClose={() => setIsOpen(false)}>
        <ListGroup>
          {households.map(({ id, name, childName }) => (
            <ListRow
              key={id}
              role="radio"
              aria-checked={id === householdId}
              leading={<Avatar name={childName ?? name} />}
              title={childName ?? name}
              subtitle={name}
              trailing={<SelectionMark isSelected={id === householdId} />}
              onPress={() => {
                setIsOpen(false);
                selectHousehold(id);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
