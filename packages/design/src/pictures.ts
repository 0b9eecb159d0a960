import { pictureCatalog } from './picture-catalog';
import type { TintName } from './tokens';

export type PictureCategory = keyof typeof pictureCatalog;
export type PictureId = (typeof pictureCatalog)[PictureCategory][number][0];

export interface Picture {
  id: PictureId;
  label: string;
  /** Space-separated search terms, in addition to the words of `id` and `label`. */
  keywords: string;
  category: PictureCategory;
  tint: TintName;
}

export const pictureCategories: readonly { id: PictureCategory; label: string }[] = [
  { id: 'hygiene', label: 'Washing and health' },
  { id: 'clothes', label: 'Clothes' },
  { id: 'food', label: 'Food and drink' },
  { id: 'school', label: 'School' },
  { id: 'home', label: 'Home and chores' },
  { id: 'animals', label: 'Pets and animals' },
  { id: 'travel', label: 'Going out' },
  { id: 'activities', label: 'Sport and hobbies' },
  { id: 'bedtime', label: 'Morning and bedtime' },
  { id: 'rewards', label: 'Treats and rewards' },
  { id: 'calm', label: 'Feeling calm' },
  { id: 'people', label: 'People and help' },
];

export const pictures: readonly Picture[] = pictureCategories.flatMap(({ id: category }) =>
  pictureCatalog[category].map(([id, label, tint, keywords]) => ({
    id,
    label,
    keywords,
    category,
    tint,
  })),
);

const picturesById = new Map<string, Picture>(pictures.map((picture) => [picture.id, picture]));

const fallbackPicture: Picture = {
  id: 'star',
  label: 'Star',
  keywords: '',
  category: 'rewards',
  tint: 'yellow',
};

/** Returns the star for an unknown `pictureId`, such as one saved by a newer release. */
export function getPicture(pictureId: string): Picture {
  return picturesById.get(pictureId) ?? fallbackPicture;
}

const darkPictureIds = new Set<PictureId>([
  'bed',
  'cooking',
  'electric-plug',
  'graduation-cap',
  'mobile-phone',
  'musical-notes',
  'paw-prints',
  'sunglasses',
]);

/** True for artwork that is mostly near black, and would disappear on a tint of the dark theme. */
export function isDarkPicture(pictureId: PictureId): boolean {
  return darkPictureIds.has(pictureId);
}
