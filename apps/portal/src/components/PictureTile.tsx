import spriteUrl from '@daily-routine/design/assets/pictures.generated.svg';
import { getPicture } from '@daily-routine/design/pictures';
import { Center } from '@mantine/core';
import type { ReactElement } from 'react';
import { PhotoImage } from '../features/photos/PhotoImage';

const PHOTO_PREFIX = 'photo:';

interface PictureTileProps {
  /** A catalog id, or `photo:<uuid>`. */
  picture: string;
  size?: number;
  shape?: 'tile' | 'circle';
  /** A CSS colour. Defaults to the picture's tint. */
  background?: string;
}

export function PictureTile({
  picture,
  size = 48,
  shape = 'tile',
  background,
}: PictureTileProps): ReactElement {
  const { id, tint } = getPicture(picture);
  const artworkSize = shape === 'circle' ? '54%' : '64%';

  return (
    <Center
      component="span"
      w={size}
      h={size}
      flex="none"
      bg={background ?? `var(--tint-${tint})`}
      style={{ borderRadius: shape === 'circle' ? '50%' : '29%', overflow: 'hidden' }}
      aria-hidden
    >
      {picture.startsWith(PHOTO_PREFIX) ? (
        <PhotoImage photoId={picture.slice(PHOTO_PREFIX.length)} />
      ) : (
        <svg width={artworkSize} height={artworkSize}>
          <use href={`${spriteUrl}#${id}`} />
        </svg>
      )}
    </Center>
  );
}
