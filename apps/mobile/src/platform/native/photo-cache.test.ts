import { File } from 'expo-file-system';
import { createNativePhotoCache } from './photo-cache';

// jest-expo backs expo-file-system with the in-memory file system that the library publishes.

const bytes = new Uint8Array([0xff, 0xd8, 0xff]);
const photoCache = createNativePhotoCache();

afterEach(() => {
  jest.restoreAllMocks();
  photoCache.removeAllExcept([]);
});

test('a saved photo is found after a restart', async () => {
  const uri = await photoCache.save('dog', bytes);

  expect(createNativePhotoCache().getUri('dog')).toBe(uri);
});

test('an interrupted save leaves no photo', async () => {
  jest.spyOn(File.prototype, 'moveSync').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await expect(photoCache.save('dog', bytes)).rejects.toThrow();

  expect(photoCache.getUri('dog')).toBeNull();
});

test('removeAllExcept keeps only the retained photos', async () => {
  const retainedUri = await photoCache.save('dog', bytes);
  await photoCache.save('cat', bytes);

  photoCache.removeAllExcept(['dog']);

  expect(['dog', 'cat'].map(photoCache.getUri)).toEqual([retainedUri, null]);
});
