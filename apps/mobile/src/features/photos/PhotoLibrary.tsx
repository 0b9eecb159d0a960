import { photoMessages } from '@daily-routine/client/photos/messages';
import { usePhotoLibrary } from '@daily-routine/client/photos/use-photo-library';
import { spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { AddPhotoButtons } from './AddPhotoButtons';
import { PhotoGrid } from './PhotoGrid';

interface PhotoLibraryProps {
  /** The selected picture: a catalog id, or `photo:<uuid>`. */
  value: string | null;
  onSelect: (picture: string) => void;
}

/** The first section of the picture picker. */
export function PhotoLibrary({ value, onSelect }: PhotoLibraryProps): ReactElement {
  const library = usePhotoLibrary(onSelect);

  return (
    <Column gap="sm" style={{ paddingBottom: spacing.sm }}>
      <SectionHeader title={photoMessages.title} />
      <AddPhotoButtons
        isUploading={library.isUploading}
        uploadErrorMessage={library.uploadErrorMessage}
        onPick={(bytes) => library.addPhoto(bytes, bytes.byteLength)}
      />
      {library.hasLoadFailed && (
        <Banner
          tone="neutral"
          icon="cloud-slash"
          title={photoMessages.loadFailed}
          action={{ label: 'Try again', onPress: library.retryLoading }}
        />
      )}
      {library.photoIds.length === 0 ? (
        <Text variant="caption" color="textMuted" style={{ paddingHorizontal: spacing.xs }}>
          {library.isLoading ? 'Loading your photos…' : photoMessages.hint}
        </Text>
      ) : (
        <PhotoGrid photoIds={library.photoIds} value={value} onSelect={onSelect} />
      )}
      {library.hasMore && (
        <Button
          variant="text"
          size="small"
          label={photoMessages.showMore}
          onPress={library.showMore}
        />
      )}
    </Column>
  );
}
