import spriteUrl from '@daily-routine/design/assets/pictures.generated.svg';
import { getPicture, isDarkPicture } from '@daily-routine/design/pictures';
import { parsePhotoId } from '@daily-routine/domain/photos/references';
import { Center } from '@mantine/core';
import type { ReactElement } from 'react';
import { PhotoImage } from '../features/photos/PhotoImage';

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
  const photoId = parsePhotoId(picture);
  const color = background ?? `var(--tint-${tint})`;
  const artwork = (
    <svg width={artworkSize} height={artworkSize}>
      <use href={`${spriteUrl}#${id}`} />
    </svg>
  );

  return (
    <Center
      component="span"
      w={size}
      h={size}
      flex="none"
      bg={isDarkPicture(id) ? `light-dark(${color}, var(--color-outline))` : color}
      style={{ borderRadius: shape === 'circle' ? '50%' : '29%', overflow: 'hidden' }}
      aria-hidden
    >
      {photoId === null ? artwork : <PhotoImage photoId={photoId} fallback={artwork} />}
    </Center>
  );
}
