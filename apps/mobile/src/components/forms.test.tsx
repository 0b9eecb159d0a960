import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { parentScreens } from '../navigation/parent-routes';
import { renderScreen } from '../testing/render-app';
import { fillField, pressButton, pressControl } from '../testing/user-actions';
import { Button } from './Button';
import { PictureField } from './PictureField';
import { StackScreen } from './StackScreen';
import { Text } from './Text';
import { TextField } from './TextField';
import { useDiscardPrompt } from './use-discard-prompt';

function ExampleForm() {
  const [title, setTitle] = useState('');
  const [picture, setPicture] = useState('star');
  const { discardPrompt, leaveScreen } = useDiscardPrompt(title !== '');
  return (
    <StackScreen title="Example" footer={<Button label="Save" onPress={leaveScreen} />}>
      <TextField label="Title" value={title} onChangeText={setTitle} />
      <PictureField value={picture} onChange={setPicture} />
      <Text>Picture: {picture}</Text>
      {discardPrompt}
    </StackScreen>
  );
}

// The example borrows a real route, so that it runs inside the app's providers and navigator.
beforeAll(() => {
  parentScreens.TaskEditor = ExampleForm;
});
beforeEach(() => renderScreen('TaskEditor', { role: 'parent' }));

describe('useDiscardPrompt', () => {
  test('an unchanged form closes without a question', async () => {
    await pressButton('Back');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('"Keep editing" keeps the typed text', async () => {
    await fillField('Title', 'Swim');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Swim');
  });

  test('"Discard changes" closes the form', async () => {
    await fillField('Title', 'Swim');

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('leaveScreen closes a changed form without a question', async () => {
    await fillField('Title', 'Swim');

    await pressButton('Save');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });
});

describe('PictureField', () => {
  test('a search result can be chosen', async () => {
    await pressButton('Choose a picture');

    await fillField('Search pictures', 'teeth');
    await pressControl('radio', 'Toothbrush');

    expect(screen.getByText('Picture: toothbrush')).toBeOnTheScreen();
  });

  test('a search with no result says so', async () => {
    await pressButton('Choose a picture');

    await fillField('Search pictures', 'qqqq');

    expect(screen.getByText('No pictures match')).toBeOnTheScreen();
  });
});
