import { expect, test } from 'vitest';
import { renderEmail } from './render-email';

test('every part of the content is escaped', () => {
  const markup = '"><img src=x>';

  const { html } = renderEmail('a@example.org', {
    subject: markup,
    heading: markup,
    paragraphs: [markup],
    code: markup,
    action: { label: markup, url: markup },
    footnote: markup,
  });

  expect(html).not.toContain('<img');
});

test('the plain text has all of the content', () => {
  const { text } = renderEmail('a@example.org', {
    subject: 'Subject',
    heading: 'Mum & Dad',
    paragraphs: ['First.'],
    code: '004217',
    action: { label: 'Open', url: 'https://example.org' },
    footnote: 'Note.',
  });

  expect(text.split('\n\n')).toEqual([
    'Mum & Dad',
    'First.',
    '004217',
    'Open: https://example.org',
    'Note.',
    'Daily Routine',
  ]);
});
