import { screen } from '@testing-library/react-native';
import { TEST_PIN } from '../../../testing/render-app';
import { enterPin, openTab, pressButton } from '../../../testing/user-actions';

/** Goes from any child tab to the PIN pad of parent mode. */
export async function openUnlockScreen(): Promise<void> {
  await openTab('Help');
  await pressButton('Settings');
  await pressButton(/^Parent mode/);
}

export async function unlockParentMode(pin = TEST_PIN): Promise<void> {
  await openUnlockScreen();
  await enterPin(pin);
  await screen.findByRole('tab', { name: 'Dashboard' });
}
