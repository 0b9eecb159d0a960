import { photoMessages } from '@daily-routine/client/photos/messages';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/Layout';
import type { PhotoPickResult, PhotoSource } from '../../platform/photo-picker';
import { usePlatform } from '../../platform/platform-context';

const sourceOptions = [
  { source: 'camera', icon: 'camera', label: 'Take photo' },
  { source: 'library', icon: 'images', label: 'Add photo' },
] as const;

interface AddPhotoButtonsProps {
  isUploading: boolean;
  uploadErrorMessage: string | null;
  onPick: (bytes: Uint8Array<ArrayBuffer>) => void;
}

export function AddPhotoButtons({
  isUploading,
  uploadErrorMessage,
  onPick,
}: AddPhotoButtonsProps): ReactElement {
  const { photoPicker, linking } = usePlatform();
  const [pickStatus, setPickStatus] = useState<PhotoPickResult['status'] | null>(null);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const result = await photoPicker.pickPhoto(source);
    setPickStatus(result.status);
    if (result.status === 'success') {
      onPick(result.bytes);
    }
  }

  return (
    <>
      <EqualColumns gap="sm">
        {sourceOptions.map(({ source, icon, label }) => (
          <Button
            key={source}
            variant="tonal"
            size="small"
            icon={icon}
            label={label}
            isDisabled={isUploading}
            onPress={() => pickPhoto(source)}
          />
        ))}
      </EqualColumns>
      {isUploading && <Banner tone="info" icon="upload-simple" title={photoMessages.uploading} />}
      {pickStatus === 'success' && uploadErrorMessage !== null && (
        <Banner tone="urgent" title={uploadErrorMessage} />
      )}
      {pickStatus === 'permission_denied' && (
        <Banner
          title="The camera is turned off for this app."
          message="Turn it on in Settings, or add a photo that you have already taken."
          action={{ label: 'Open Settings', onPress: () => void linking.openSettings() }}
        />
      )}
      {pickStatus === 'unavailable' && (
        <Banner title="The phone could not get that photo. Try again, or choose another one." />
      )}
    </>
  );
}
