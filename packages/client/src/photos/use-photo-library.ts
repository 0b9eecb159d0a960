import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_COUNT,
  photoRefusalMessages,
} from '@daily-routine/domain/photos/limits';
import { formatPhotoPicture } from '@daily-routine/domain/photos/references';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useClient } from '../client-context';
import { useHouseholdClient } from '../household/hooks';
import { getPhotoErrorMessage } from './messages';
import { uploadPhoto } from './photo-requests';
import { getPhotoIdsQueryKey } from './query-keys';
import { usePhotoIds } from './use-photo-ids';

/** Keeps the catalog, which follows the photos, within reach. */
const INITIAL_VISIBLE_COUNT = 12;
const VISIBLE_COUNT_STEP = 48;

interface PhotoLibrary {
  /** The newest first. */
  photoIds: string[];
  isLoading: boolean;
  hasLoadFailed: boolean;
  retryLoading(): void;
  hasMore: boolean;
  showMore(): void;
  addPhoto(body: BodyInit, byteCount: number): void;
  isUploading: boolean;
  uploadErrorMessage: string | null;
}

/** @param onAdded Receives `photo:<uuid>` after an upload, unless the component has unmounted. */
export function usePhotoLibrary(onAdded: (picture: string) => void): PhotoLibrary {
  const { api, dependencies, queryClient } = useClient();
  const household = useHouseholdClient();
  const [visibleCount, setVisibleCount] = useState(INITIAL_VISIBLE_COUNT);
  const [uploadErrorMessage, setUploadErrorMessage] = useState<string | null>(null);
  const queryKey = getPhotoIdsQueryKey(household.householdId);
  const query = usePhotoIds();
  const photoIds = query.data ?? [];

  const upload = useMutation({
    async mutationFn(body: BodyInit) {
      const photoId = dependencies.cryptography.createUuid();
      await uploadPhoto(api, household, photoId, body);
      await queryClient.invalidateQueries({ queryKey });
      return photoId;
    },
  });

  function addPhoto(body: BodyInit, byteCount: number): void {
    if (byteCount > MAX_PHOTO_BYTES) {
      setUploadErrorMessage(photoRefusalMessages.photo_too_large);
    } else if (photoIds.length >= MAX_PHOTO_COUNT) {
      setUploadErrorMessage(photoRefusalMessages.photo_limit_reached);
    } else {
      setUploadErrorMessage(null);
      upload.mutate(body, {
        onSuccess: (photoId) => onAdded(formatPhotoPicture(photoId)),
        onError: (error) => setUploadErrorMessage(getPhotoErrorMessage(error)),
      });
    }
  }

  return {
    photoIds: photoIds.slice(0, visibleCount),
    isLoading: query.isPending,
    hasLoadFailed: query.isError,
    retryLoading: () => void query.refetch(),
    hasMore: photoIds.length > visibleCount,
    showMore: () => setVisibleCount(visibleCount + VISIBLE_COUNT_STEP),
    addPhoto,
    isUploading: upload.isPending,
    uploadErrorMessage,
  };
}
