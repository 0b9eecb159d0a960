import { useClient } from '@daily-routine/client/client-context';
import { useOptionalHouseholdClient } from '@daily-routine/client/household/hooks';
import { getPhotoUriQueryKey } from '@daily-routine/client/photos/query-keys';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { usePlatform } from '../../platform/platform-context';
import { loadPhotoUri } from './load-photo-uri';

interface PhotoImageProps {
  photoId: string;
  /** The height of the parent. */
  size: number;
}

/** Fills its parent, which clips the corners. Shows a star if the photo is deleted or unavailable. */
export function PhotoImage({ photoId, size }: PhotoImageProps): ReactElement {
  const { photoCache } = usePlatform();
  const { api } = useClient();
  // Help still lists the contacts after the session has ended.
  const household = useOptionalHouseholdClient();
  const { data: uri, isPending } = useQuery({
    queryKey: getPhotoUriQueryKey(photoId),
    queryFn: () => household && loadPhotoUri(photoCache, api, household.householdId, photoId),
    // A cached photo is in the first frame.
    initialData: () => photoCache.getUri(photoId) ?? undefined,
    staleTime: Infinity,
    // The file can be erased, so its URI is not remembered once it is off screen.
    gcTime: 0,
  });

  if (isPending) {
    return <Icon name="image" size={size / 2} color="textMuted" />;
  }
  if (!uri) {
    return <Icon name="star" weight="fill" size={size * 0.6} color="star" />;
  }
  return (
    <Image
      testID="photo"
      accessibilityIgnoresInvertColors
      source={{ uri }}
      style={StyleSheet.absoluteFill}
    />
  );
}
