import { dayOffMessages } from '@daily-routine/client/days-off/messages';
import {
  useDayOffActions,
  useDaysOff,
  type DayOffItem,
} from '@daily-routine/client/days-off/use-days-off';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useToastFeedback } from '../parent-mode/use-toast-feedback';

function DayOffRow({ dayOff, description, isActive }: DayOffItem): ReactElement {
  const navigation = useAppNavigation();
  const { deleteDayOff } = useDayOffActions(dayOff, useToastFeedback());
  const [isDeleting, setIsDeleting] = useState(false);

  function confirmDeletion(): void {
    setIsDeleting(false);
    void deleteDayOff();
  }

  return (
    <>
      <ListRow
        leading={<PictureTile picture="spiral-calendar" />}
        title={dayOff.label}
        subtitle={description}
        trailing={
          isActive && <Badge label="Now" background="starContainer" color="onStarContainer" />
        }
        action={
          <IconButton
            icon="trash"
            label={`Delete ${dayOff.label}`}
            onPress={() => setIsDeleting(true)}
          />
        }
        onPress={() => navigation.navigate('DayOffEditor', { dayOff })}
      />
      <ConfirmSheet
        isOpen={isDeleting}
        isDestructive
        title={`Delete “${dayOff.label}”?`}
        message={dayOffMessages.deleteDescription}
        confirmLabel="Delete days off"
        onConfirm={confirmDeletion}
        onCancel={() => setIsDeleting(false)}
      />
    </>
  );
}

export function DaysOffList(): ReactElement {
  const items = useDaysOff();

  if (items.length === 0) {
    return (
      <EmptyState
        picture="beach-with-umbrella"
        title={dayOffMessages.emptyTitle}
        message={dayOffMessages.description}
      />
    );
  }
  return (
    <>
      <ListGroup>
        {items.map((item) => (
          <DayOffRow key={item.dayOff.id} {...item} />
        ))}
      </ListGroup>
      <Text variant="caption" color="textMuted" align="center">
        {dayOffMessages.description}
      </Text>
    </>
  );
}
