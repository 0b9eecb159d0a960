import { listPhotoUses } from '@daily-routine/domain/photos/references';
import { useMutation } from '@tanstack/react-query';
import { useClient } from '../client-context';
import { useHouseholdClient, useHouseholdState } from '../household/hooks';
import { describePhotoUses, getPhotoErrorMessage } from './messages';
import { deletePhoto } from './photo-requests';
import { getPhotoIdsQueryKey, getPhotoUriQueryKey } from './query-keys';

interface PhotoDeletion {
  /** Says where the photo is in use. */
  description: string;
  confirmDeletion(): void;
  isDeleting: boolean;
  errorMessage: string | null;
}

export function usePhotoDeletion(photoId: string, onDeleted: () => void): PhotoDeletion {
  const { api, queryClient } = useClient();
  const household = useHouseholdClient();
  const state = useHouseholdState();
  const deletion = useMutation({
    async mutationFn() {
      await deletePhoto(api, household, photoId);
      await queryClient.invalidateQueries({ queryKey: getPhotoIdsQueryKey(household.householdId) });
      queryClient.setQueryData(getPhotoUriQueryKey(photoId), null);
    },
  });

  return {
    description: describePhotoUses(listPhotoUses(state, photoId)),
    confirmDeletion: () => deletion.mutate(undefined, { onSuccess: onDeleted }),
    isDeleting: deletion.isPending,
    errorMessage: deletion.isError ? getPhotoErrorMessage(deletion.error) : null,
  };
}
