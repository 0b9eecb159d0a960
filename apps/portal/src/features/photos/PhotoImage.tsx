import type { FunctionComponent } from 'react';

/** Fills its parent, a square `PictureTile` that clips the corners. */
export const PhotoImage: FunctionComponent<{ photoId: string }> = () => null;
