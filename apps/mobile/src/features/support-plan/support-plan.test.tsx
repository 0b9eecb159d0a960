import { getHelpCardFields } from '@daily-routine/domain/help-card/selectors';
import { act, screen } from '@testing-library/react-native';
import { renderScreen, type RenderedApp } from '../../testing/render-app';
import { fillField, pressButton } from '../../testing/user-actions';

async function openEditor(): Promise<RenderedApp> {
  const app = await renderScreen('SupportPlan', { role: 'parent' });
  await pressButton(/Help card/);
  return app;
}

async function saveLines({ client, server }: RenderedApp): Promise<string[]> {
  await pressButton('Save card');
  await act(client.flushQueues);
  return getHelpCardFields(server.getState()).lines.map((line) => line.text);
}

test('the preview follows what is typed', async () => {
  await openEditor();

  await fillField('Line 1', 'I use picture cards.');

  expect(screen.getByText('I use picture cards.')).toBeOnTheScreen();
});

test('a suggested line is saved last', async () => {
  const app = await openEditor();

  await pressButton('Suggestions');
  await pressButton('Loud sounds hurt me.');

  expect((await saveLines(app)).at(-1)).toBe('Loud sounds hurt me.');
});

test('a line can be moved up', async () => {
  const app = await openEditor();

  await pressButton('Options for Line 2');
  await pressButton('Move up');

  expect((await saveLines(app))[0]).toBe('Please do not touch me.');
});

test('a blank line is refused', async () => {
  await openEditor();

  await pressButton('Write a line');
  await pressButton('Save card');

  expect(screen.getByText('Enter a sentence.')).toBeOnTheScreen();
});
