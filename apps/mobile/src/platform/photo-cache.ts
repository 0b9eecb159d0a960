/** Keeps a household's photos on the device for offline use. URIs are valid `Image` sources. */
export interface PhotoCache {
  /** Returns null if `photoId` has not been saved. */
  getUri(photoId: string): string | null;
  /** Stores the JPEG `bytes` and returns their URI. */
  save(photoId: string, bytes: Uint8Array): Promise<string>;
  /** Deletes every photo that is not in `retainedPhotoIds`. */
  removeAllExcept(retainedPhotoIds: string[]): void;
}
