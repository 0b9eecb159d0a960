import type { LogEntry } from '@daily-routine/domain/feelings/schemas';
import { buildLogEntry } from '@daily-routine/domain/feelings/testing/log-entries';
import { buildState } from '@daily-routine/domain/testing/household-fixture';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/render-app';
import { fillField, openTab, pressButton, pressControl } from '../../testing/user-actions';

async function renderFeelings(logEntries: LogEntry[] = []) {
  const app = await renderApp({ state: buildState({ logEntries }) });
  await openTab('Feelings');
  return {
    ...app,
    async syncEntries() {
      await act(app.client.flushQueues);
      return app.server.getState().logEntries;
    },
  };
}

async function writeNote(note: string) {
  await pressButton('Add a note');
  await fillField('Note', note);
}

describe('a new entry', () => {
  test('is saved by two taps', async () => {
    const { syncEntries } = await renderFeelings();

    await pressControl('radio', 'Happy');
    await pressButton('Save');

    expect(await syncEntries()).toMatchObject([{ emotion: 'happy', intensity: 3 }]);
  });

  test('appears in the timeline while offline', async () => {
    const { server } = await renderFeelings();
    server.setFailureMode('drop_requests');

    await pressControl('radio', 'Happy');
    await pressButton('Save');

    expect(screen.getByLabelText(/^Happy\. Strength 3 of 5/)).toBeVisible();
  });

  test('is saved once by a double tap', async () => {
    const { syncEntries } = await renderFeelings();
    await pressControl('radio', 'Happy');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await syncEntries()).toHaveLength(1);
  });

  test('holds the chosen intensity, tags and note', async () => {
    const { syncEntries } = await renderFeelings();

    await pressControl('radio', 'Sad');
    await pressControl('radio', '2, Small');
    await pressButton('More tags');
    await pressControl('checkbox', 'Shutdown');
    await pressButton('Done');
    await writeNote('Long day');
    await pressButton('Save');

    expect(await syncEntries()).toMatchObject([
      { intensity: 2, tags: ['Shutdown'], note: 'Long day' },
    ]);
  });

  test('says who can see it', async () => {
    await renderFeelings();

    expect(screen.getByText('Mum can see this')).toBeVisible();
  });

  test('offers the most recently used tag first', async () => {
    await renderFeelings([buildLogEntry({ date: '2027-01-10', tags: ['Hungry'] })]);

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Hungry');
  });
});

describe('a half-written entry', () => {
  test('survives switching tabs', async () => {
    await renderFeelings();
    await writeNote('The bus was');

    await openTab('Today');
    await openTab('Feelings');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('The bus was');
  });

  test('survives a restart', async () => {
    const { restartApp } = await renderFeelings();
    await writeNote('The bus was');

    await restartApp();
    await openTab('Feelings');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('The bus was');
  });

  test('is kept when its note is too long', async () => {
    await renderFeelings();
    await pressControl('radio', 'Sad');
    await writeNote('a'.repeat(501));

    await pressButton('Save');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(501));
  });

  test('does not return after it is saved', async () => {
    const { restartApp } = await renderFeelings();
    await pressControl('radio', 'Happy');
    await pressButton('Save');

    await restartApp();
    await openTab('Feelings');

    expect(screen.getByRole('radio', { name: 'Happy' })).not.toBeChecked();
  });
});

describe("I'm not sure", () => {
  test('selects a suggested emotion after two answers', async () => {
    await renderFeelings();

    await pressButton("I'm not sure");
    await pressButton('A lot of energy');
    await pressButton('Not comfortable');
    await pressButton(/^Worried/);

    expect(screen.getByRole('radio', { name: 'Worried' })).toBeChecked();
  });

  test('can be saved as unsure', async () => {
    const { syncEntries } = await renderFeelings();

    await pressButton("I'm not sure");
    await pressButton('Still not sure');
    await pressButton('Save');

    expect(await syncEntries()).toMatchObject([{ emotion: 'unsure' }]);
  });
});

describe('the timeline', () => {
  const entry = buildLogEntry({ emotion: 'tired' });

  test('changes an entry', async () => {
    const { syncEntries } = await renderFeelings([entry]);

    await pressButton(/^Change or delete Tired/);
    await pressButton('Change');
    await pressControl('radio', 'Calm');
    await pressButton('Save');

    expect(await syncEntries()).toMatchObject([{ id: entry.id, emotion: 'calm' }]);
  });

  test('deletes an entry after confirmation', async () => {
    const { syncEntries } = await renderFeelings([entry]);

    await pressButton(/^Change or delete Tired/);
    await pressButton('Delete');
    await pressButton('Delete feeling');

    expect(await syncEntries()).toEqual([]);
  });

  test("omits yesterday's entries", async () => {
    await renderFeelings([buildLogEntry({ date: '2027-01-10' })]);

    expect(screen.queryByLabelText(/^Change or delete/)).toBeNull();
  });
});
