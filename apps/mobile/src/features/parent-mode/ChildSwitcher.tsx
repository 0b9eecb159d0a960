import { useClient } from '@daily-routine/client/client-context';
import { useChildName, useHouseholdClient } from '@daily-routine/client/household/hooks';
import { useAccount } from '@daily-routine/client/session/hooks';
import { useState, type ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SelectionMark } from '../../components/SelectionMark';
import { Sheet } from '../../components/Sheet';

export interface ChildSwitcherProps {
  /** For a screen whose title is already the child's name. */
  isNameHidden?: boolean;
}

/** Renders nothing for a parent of one child. */
export function ChildSwitcher({ isNameHidden = false }: ChildSwitcherProps): ReactElement | null {
  const { selectHousehold } = useClient().households;
  const { householdId } = useHouseholdClient();
  const { households } = useAccount();
  const selectedChildName = useChildName();
  const [isOpen, setIsOpen] = useState(false);

  if (households.length < 2) {
    return null;
  }
  const label = `${selectedChildName}, switch child`;
  const buttonProps = { icon: 'arrows-left-right', onPress: () => setIsOpen(true) } as const;

  return (
    <>
      {isNameHidden ? (
        <IconButton {...buttonProps} label={label} />
      ) : (
        <Button
          {...buttonProps}
          variant="surface"
          size="small"
          label={selectedChildName}
          accessibilityLabel={label}
          style={{ flexShrink: 1 }}
        />
      )}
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
