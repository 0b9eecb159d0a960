import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';

interface PhotoImageProps {
  photoId: string;
  /** The side of the square to fill. PictureTile clips the corners. */
  size: number;
}

export function PhotoImage({ size }: PhotoImageProps): ReactElement {
  return <Icon name="image" size={size / 2} color="textMuted" />;
}
