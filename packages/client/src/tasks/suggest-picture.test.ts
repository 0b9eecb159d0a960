import { expect, test } from 'vitest';
import { DEFAULT_PICTURE, suggestPicture } from './suggest-picture';

test('replaces the default picture with one that matches the title', () => {
  expect(suggestPicture({ title: '', icon: DEFAULT_PICTURE }, 'Feed the cat')).toBe('cat-face');
});

test('replaces its own earlier suggestion', () => {
  expect(suggestPicture({ title: 'Feed the cat', icon: 'cat-face' }, 'Feed the dog')).toBe(
    'dog-face',
  );
});

test('keeps a picture that the parent picked', () => {
  expect(suggestPicture({ title: '', icon: 'rocket' }, 'Feed the cat')).toBe('rocket');
});
