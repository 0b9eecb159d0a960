import type { FunctionComponent } from 'react';

interface PhotoLibraryProps {
  /** The selected picture: a catalog id, `photo:<uuid>` or null. */
  value: string | null;
  /** Called with `photo:<uuid>`. */
  onSelect: (picture: string) => void;
}

/** The first section of the picture picker. */
export const PhotoLibrary: FunctionComponent<PhotoLibraryProps> = () => null;
