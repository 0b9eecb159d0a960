import { photoMessages } from '@daily-routine/client/photos/messages';
import { usePhotoLibrary } from '@daily-routine/client/photos/use-photo-library';
import { formatPhotoPicture } from '@daily-routine/domain/photos/references';
import {
  ActionIcon,
  Box,
  Button,
  FileButton,
  Group,
  Skeleton,
  Stack,
  Text,
  Title,
  UnstyledButton,
} from '@mantine/core';
import { useRef, useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import pickerClasses from '../../components/PicturePicker.module.css';
import { PictureTile } from '../../components/PictureTile';
import { DeletePhotoDialog } from './DeletePhotoDialog';
import classes from './PhotoLibrary.module.css';

/** HEIC is not listed, so that Safari converts such a photo to JPEG. */
const ACCEPTED_TYPES = 'image/jpeg,image/png,image/webp,image/gif';

interface PhotoLibraryProps {
  /** The selected picture: a catalog id, `photo:<uuid>` or null. */
  value: string | null;
  /** Called with `photo:<uuid>`. */
  onSelect: (picture: string) => void;
}

function PhotoGrid({
  photoIds,
  value,
  onSelect,
}: PhotoLibraryProps & { photoIds: string[] }): ReactElement {
  const [photoIdToDelete, setPhotoIdToDelete] = useState<string | null>(null);

  function renderPhoto(photoId: string, index: number): ReactElement {
    const picture = formatPhotoPicture(photoId);
    return (
      <div key={photoId} className={classes.photo}>
        <UnstyledButton
          className={pickerClasses.option}
          aria-label={photoMessages.getLabel(index)}
          aria-pressed={picture === value}
          onClick={() => onSelect(picture)}
        >
          <PictureTile picture={picture} size={76} />
        </UnstyledButton>
        <div className={classes.deleteButton}>
          <ActionIcon
            variant="default"
            size={32}
            aria-label={photoMessages.getDeleteLabel(index)}
            onClick={() => setPhotoIdToDelete(photoId)}
          >
            <Icon name="trash" size={16} />
          </ActionIcon>
        </div>
      </div>
    );
  }

  return (
    <div className={pickerClasses.grid}>
      {photoIds.map(renderPhoto)}
      {photoIdToDelete !== null && (
        <DeletePhotoDialog photoId={photoIdToDelete} onClose={() => setPhotoIdToDelete(null)} />
      )}
    </div>
  );
}

/** The first section of the picture picker. */
export function PhotoLibrary({ value, onSelect }: PhotoLibraryProps): ReactElement {
  const library = usePhotoLibrary(onSelect);
  const resetInputRef = useRef<() => void>(null);

  function handleFile(file: File | null): void {
    if (file !== null) {
      library.addPhoto(file, file.size);
    }
    // Otherwise choosing the same file again, after a failure, fires no change event.
    resetInputRef.current?.();
  }

  return (
    <Stack component="section" gap="sm">
      <Group justify="space-between" gap="sm">
        <Box flex="1 1 16rem">
          <Title order={3} size="h4">
            {photoMessages.title}
          </Title>
          <Text size="sm" c="dimmed" role="status">
            {library.isUploading ? photoMessages.uploading : photoMessages.hint}
          </Text>
        </Box>
        <FileButton accept={ACCEPTED_TYPES} resetRef={resetInputRef} onChange={handleFile}>
          {({ onClick }) => (
            <Button
              variant="light"
              size="sm"
              leftSection={<Icon name="upload-simple" />}
              loading={library.isUploading}
              onClick={onClick}
            >
              Add photo
            </Button>
          )}
        </FileButton>
      </Group>
      {library.uploadErrorMessage !== null && (
        <Banner tone="urgent" title={library.uploadErrorMessage} />
      )}
      {library.hasLoadFailed && (
        <Banner
          tone="warning"
          title={photoMessages.loadFailed}
          action={
            <Button variant="white" size="sm" onClick={library.retryLoading}>
              Try again
            </Button>
          }
        />
      )}
      {library.isLoading && <Skeleton height={92} />}
      {library.photoIds.length > 0 && (
        <PhotoGrid photoIds={library.photoIds} value={value} onSelect={onSelect} />
      )}
      {library.hasMore && (
        <Button variant="subtle" size="sm" onClick={library.showMore}>
          {photoMessages.showMore}
        </Button>
      )}
    </Stack>
  );
}
