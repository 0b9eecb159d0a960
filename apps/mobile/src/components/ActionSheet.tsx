import type { IconName } from '@daily-routine/design/icons';
import type { ReactElement } from 'react';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface ActionSheetProps {
  isOpen: boolean;
  title: string;
  actions: readonly {
    label: string;
    icon: IconName;
    onPress: () => void;
    isDestructive?: boolean;
    isDisabled?: boolean;
  }[];
  /** Also called before the chosen action's `onPress`. */
  onClose: () => void;
}

/** The menu behind a "more" button. */
export function ActionSheet({ isOpen, title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            titleColor={action.isDestructive ? 'urgent' : undefined}
            isDisabled={action.isDisabled}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
