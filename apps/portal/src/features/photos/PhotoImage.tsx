import type { ApiClient } from '@daily-routine/client/api/api-client';
import { useClient } from '@daily-routine/client/client-context';
import { useHouseholdClient } from '@daily-routine/client/household/hooks';
import { downloadPhoto } from '@daily-routine/client/photos/photo-requests';
import { getPhotoUriQueryKey } from '@daily-routine/client/photos/query-keys';
import { usePhotoIds } from '@daily-routine/client/photos/use-photo-ids';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';

/** Unlike an object URL, a data URL is released with the query that holds it. */
async function loadDataUrl(
  api: ApiClient,
  householdId: string,
  photoId: string,
): Promise<string | null> {
  const bytes = await downloadPhoto(api, householdId, photoId);
  if (bytes === null) {
    return null;
  }
  const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return `data:image/jpeg;base64,${btoa(binaryText)}`;
}

interface PhotoImageProps {
  photoId: string;
  /** Shown if the photo is deleted or unavailable. */
  fallback: ReactElement;
}

/** Fills its parent, a square `PictureTile` that clips the corners. */
export function PhotoImage({ photoId, fallback }: PhotoImageProps): ReactElement {
  const { api } = useClient();
  const { householdId } = useHouseholdClient();
  const isDeleted = usePhotoIds().data?.includes(photoId) === false;
  const { data: url, isPending } = useQuery({
    queryKey: getPhotoUriQueryKey(photoId),
    queryFn: () => loadDataUrl(api, householdId, photoId),
    staleTime: Infinity,
  });

  if (isPending) {
    return <Icon name="image" color="var(--color-text-muted)" />;
  }
  return url && !isDeleted ? (
    <img src={url} alt="" style={{ width: '100%', height: '100%' }} />
  ) : (
    fallback
  );
}
