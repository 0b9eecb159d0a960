import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/render-app';
import { openTab, pressButton, pressControl } from '../../testing/user-actions';

test.each([
  ['radio', 'Dark'],
  ['radio', 'Largest'],
  ['switch', /^Soft colours/],
])('the %s %s is still chosen after a restart', async (role, name) => {
  const { restartApp } = await renderScreen('DisplaySettings');
  await pressControl(role, name);

  await restartApp();
  await openTab('Help');
  await pressButton('Settings');
  await pressButton(/^How the app looks/);

  expect(screen.getByRole(role, { name })).toBeChecked();
});

test('the sample follows a setting at once', async () => {
  await renderScreen('DisplaySettings', { displaySettings: { hidesStars: true } });

  await pressControl('switch', /^Hide stars on Today/);

  expect(screen.getByLabelText('2 stars')).toBeOnTheScreen();
});
