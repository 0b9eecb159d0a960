import type { FunctionComponent } from 'react';

interface PhotoLibraryProps {
  /** The selected picture: a catalog id, or `photo:<uuid>`. */
  value: string | null;
  onSelect: (picture: string) => void;
}

export const PhotoLibrary: FunctionComponent<PhotoLibraryProps> = () => null;
