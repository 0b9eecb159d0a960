import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoCache } from '../photo-cache';

function formatFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export function createNativePhotoCache(): PhotoCache {
  // Not `Paths.cache`, which the system can empty while the phone is offline.
  const directory = new Directory(Paths.document, 'photos');

  return {
    getUri(photoId) {
      const file = new File(directory, formatFileName(photoId));
      return file.exists ? file.uri : null;
    },
    async save(photoId, bytes) {
      directory.create({ idempotent: true });
      // An interrupted write must not leave a truncated file under the final name.
      const temporaryFile = new File(directory, `${photoId}.tmp`);
      const file = new File(directory, formatFileName(photoId));
      temporaryFile.write(bytes);
      temporaryFile.moveSync(file, { overwrite: true });
      return file.uri;
    },
    removeAllExcept(retainedPhotoIds) {
      const retainedNames = new Set(retainedPhotoIds.map(formatFileName));
      for (const file of directory.exists ? directory.list() : []) {
        if (!retainedNames.has(file.name)) {
          file.delete();
        }
      }
    },
  };
}
