import { photoMessages } from '@daily-routine/client/photos/messages';
import { usePhotoDeletion } from '@daily-routine/client/photos/use-photo-deletion';
import { formatPhotoPicture } from '@daily-routine/domain/photos/references';
import { Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { PictureTile } from '../../components/PictureTile';

interface DeletePhotoDialogProps {
  photoId: string;
  onClose: () => void;
}

export function DeletePhotoDialog({ photoId, onClose }: DeletePhotoDialogProps): ReactElement {
  const deletion = usePhotoDeletion(photoId, onClose);

  return (
    <ConfirmDialog
      title={photoMessages.deletion.title}
      confirmLabel={photoMessages.deletion.confirm}
      isDestructive
      isSaving={deletion.isDeleting}
      errorMessage={deletion.errorMessage}
      onConfirm={deletion.confirmDeletion}
      onClose={onClose}
    >
      <Group wrap="nowrap">
        <PictureTile picture={formatPhotoPicture(photoId)} size={88} />
        {deletion.description}
      </Group>
    </ConfirmDialog>
  );
}
