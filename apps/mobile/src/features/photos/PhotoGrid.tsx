import { photoMessages } from '@daily-routine/client/photos/messages';
import { usePhotoDeletion } from '@daily-routine/client/photos/use-photo-deletion';
import { radius, spacing } from '@daily-routine/design/tokens';
import { formatPhotoPicture } from '@daily-routine/domain/photos/references';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { PictureTile } from '../../components/PictureTile';
import { Touchable } from '../../components/Touchable';
import { useAppTheme } from '../../theme/theme';

function DeletePhotoSheet({
  photoId,
  onClose,
}: {
  photoId: string;
  onClose: () => void;
}): ReactElement {
  const deletion = usePhotoDeletion(photoId, onClose);
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={photoMessages.deletion.title}
      message={deletion.description}
      confirmLabel={photoMessages.deletion.confirm}
      isLoading={deletion.isDeleting}
      onConfirm={deletion.confirmDeletion}
      onCancel={onClose}
    >
      <Column align="center">
        <PictureTile picture={formatPhotoPicture(photoId)} size={120} />
      </Column>
      {deletion.errorMessage !== null && <Banner tone="urgent" title={deletion.errorMessage} />}
    </ConfirmSheet>
  );
}

interface PhotoGridProps {
  photoIds: string[];
  value: string | null;
  onSelect: (picture: string) => void;
}

export function PhotoGrid({ photoIds, value, onSelect }: PhotoGridProps): ReactElement {
  const { colors } = useAppTheme();
  const [photoIdToDelete, setPhotoIdToDelete] = useState<string | null>(null);

  function renderPhoto(photoId: string, index: number): ReactElement {
    const picture = formatPhotoPicture(photoId);
    const isSelected = picture === value;
    return (
      <Column key={photoId} align="center" style={styles.cell}>
        <Touchable
          role="radio"
          aria-checked={isSelected}
          aria-label={photoMessages.getLabel(index)}
          style={[styles.option, { borderColor: isSelected ? colors.text : colors.transparent }]}
          onPress={() => onSelect(picture)}
        >
          <PictureTile picture={picture} size={80} />
        </Touchable>
        <IconButton
          icon="trash"
          color="textMuted"
          background="transparent"
          label={photoMessages.getDeleteLabel(index)}
          onPress={() => setPhotoIdToDelete(photoId)}
        />
      </Column>
    );
  }

  return (
    <Row wrap gap="none">
      {photoIds.map(renderPhoto)}
      {photoIdToDelete !== null && (
        <DeletePhotoSheet photoId={photoIdToDelete} onClose={() => setPhotoIdToDelete(null)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33.3%' },
  option: { padding: spacing.xs, borderWidth: 2, borderRadius: radius.hero },
});
