import { fireEvent, render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Text } from 'react-native';
import { createRootComponent } from './create-root-component';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

function createLoaderThatFailsOnce() {
  return jest
    .fn()
    .mockRejectedValueOnce(new Error('The keychain is locked'))
    .mockResolvedValue(() => <Text>Today</Text>);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation();
});

test('a failed start replaces the splash screen with an explanation', async () => {
  const Root = createRootComponent(createLoaderThatFailsOnce());
  render(<Root />);

  await screen.findByText('The app could not open');

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('"Try again" opens the app once the keychain is unlocked', async () => {
  const Root = createRootComponent(createLoaderThatFailsOnce());
  render(<Root />);

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Today')).toBeOnTheScreen();
});

test('a failed start is retried with no component mounted, until it succeeds', async () => {
  const loadApp = createLoaderThatFailsOnce();
  createRootComponent(loadApp);

  await jest.runAllTimersAsync();

  expect(loadApp).toHaveBeenCalledTimes(2);
});
