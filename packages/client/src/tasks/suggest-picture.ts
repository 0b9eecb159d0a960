import { searchPictures } from '@daily-routine/design/search-pictures';

export const DEFAULT_PICTURE = 'star';

function findPictureForTitle(title: string): string {
  return title.trim() === '' ? DEFAULT_PICTURE : (searchPictures(title)[0]?.id ?? DEFAULT_PICTURE);
}

/** Returns the picture that matches `title`, or `previous.icon` if the parent picked that one. */
export function suggestPicture(previous: { title: string; icon: string }, title: string): string {
  const wasSuggested = previous.icon === findPictureForTitle(previous.title);
  return wasSuggested ? findPictureForTitle(title) : previous.icon;
}
