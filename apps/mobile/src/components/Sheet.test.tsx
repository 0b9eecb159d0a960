import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { navigationRef } from '../navigation/navigation-ref';
import { renderScreen } from '../testing/render-app';
import { pressButton } from '../testing/user-actions';

beforeEach(async () => {
  await renderScreen('TaskEditor', { role: 'parent', params: { kind: 'new' } });
  await pressButton('Add a step');
});

test('a sheet closes when another screen opens', async () => {
  await act(async () => navigationRef.navigate('Contacts'));

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

describe('a sheet over another', () => {
  beforeEach(() => pressButton(/^Timer/));

  test('shares its native modal', () => {
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('hides the lower sheet from screen readers', () => {
    expect(screen.queryByRole('heading', { name: 'Step 1' })).toBeNull();
  });

  test("gives way to the lower sheet on Android's Back", async () => {
    await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());

    expect(screen.getByRole('heading', { name: 'Step 1' })).toBeOnTheScreen();
  });
});
