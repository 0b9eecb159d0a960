import { expect, test } from 'vitest';
import { pictureCatalog } from './picture-catalog';
import { pictureSvgs } from './picture-svgs.generated';
import { getPicture, pictureCategories, pictures } from './pictures';

test('the generated artwork has exactly one entry per picture', () => {
  expect(Object.keys(pictureSvgs)).toEqual(pictures.map((picture) => picture.id));
});

test('every catalog category has a label', () => {
  expect(pictureCategories.map((category) => category.id)).toEqual(Object.keys(pictureCatalog));
});

test('getPicture returns the star for an unknown pictureId', () => {
  expect(getPicture('unknown')).toEqual(getPicture('star'));
});
