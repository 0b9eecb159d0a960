import { placeMessages } from '@daily-routine/client/places/messages';
import type { PlaceItem } from '@daily-routine/client/places/use-places';
import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { ActionMenu } from '../../components/ActionMenu';
import { ListRow } from '../../components/ListRow';
import { createDeleteAction, createEditAction } from '../../components/menu-actions';
import { PictureTile } from '../../components/PictureTile';

interface PlaceRowProps extends PlaceItem {
  onEdit: () => void;
  onDelete: () => void;
}

export function PlaceRow({ place, summary, onEdit, onDelete }: PlaceRowProps): ReactElement {
  return (
    <ListRow
      leading={<PictureTile picture={place.icon} size={52} />}
      title={place.name}
      subtitle={
        <>
          <div>{place.address}</div>
          <div>{summary}</div>
          {place.isHome && (
            <Text size="sm" c="primary" fw={500}>
              {placeMessages.homeBadge}
            </Text>
          )}
        </>
      }
      onClick={onEdit}
      trailing={
        <ActionMenu
          label={`Options for ${place.name}`}
          actions={[createEditAction(onEdit), createDeleteAction(onDelete)]}
        />
      }
    />
  );
}
