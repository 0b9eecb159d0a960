import { listLogEntriesEndpoint } from '@daily-routine/domain/feelings/endpoints';
import { matchesLogFilters } from '@daily-routine/domain/feelings/log-filters';
import type { LogEntry } from '@daily-routine/domain/feelings/schemas';
import { buildLogEntries, buildLogEntry } from '@daily-routine/domain/feelings/testing/log-entries';
import { buildState } from '@daily-routine/domain/testing/household-fixture';
import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/render-app';
import { fillField, pressButton, pressControl } from '../../testing/user-actions';

// FlatList and the search field both update on timers.
jest.useFakeTimers();

/** The server has no handler for history, so every request for it fails. */
function renderSnapshotLogs(logEntries: LogEntry[]) {
  return renderScreen('Logs', { role: 'parent', state: buildState({ logEntries }) });
}

function renderServerLogs(history: LogEntry[]) {
  return renderScreen('Logs', {
    role: 'parent',
    beforeStart: ({ server }) =>
      server.handleEndpoint(listLogEntriesEndpoint, ({ query }) => ({
        entries: history.filter((entry) => matchesLogFilters(entry, query)),
        nextCursor: null,
      })),
  });
}

describe('the list of entries', () => {
  const oldEntry = buildLogEntry({ date: '2026-03-02', note: 'Fire alarm' });

  test('shows history from before the snapshot', async () => {
    await renderServerLogs([oldEntry]);

    expect(await screen.findByText('Monday 2 March 2026')).toBeVisible();
  });

  test('is filtered by emotion', async () => {
    await renderServerLogs([oldEntry]);

    await pressButton('Filter');
    await pressControl('checkbox', 'Happy');
    await pressButton('Show entries');

    expect(await screen.findByText('No entries match')).toBeVisible();
  });

  test('is filtered by note text', async () => {
    await renderServerLogs([oldEntry]);

    await fillField('Search notes', 'bus');

    expect(await screen.findByText('No entries match')).toBeVisible();
  });

  test('falls back to the snapshot when the request fails', async () => {
    await renderSnapshotLogs([buildLogEntry()]);
    await screen.findByText('Showing the last 14 days only');

    expect(screen.getByLabelText(/^Worried\. Strength 4 of 5/)).toBeVisible();
  });
});

test('the chart goes back a week', async () => {
  await renderSnapshotLogs(buildLogEntries(2, { date: '2027-01-05' }));

  await pressControl('radio', 'Week');
  await pressButton('Previous week');

  expect(screen.getByRole('img', { name: 'Tuesday 5 January: 2 worried' })).toBeVisible();
});

test('two weeks of insights come from the snapshot', async () => {
  await renderSnapshotLogs([...buildLogEntries(6, { tags: ['Too loud'] }), ...buildLogEntries(3)]);

  await pressControl('radio', 'Insights');
  await pressControl('radio', '2 weeks');

  expect(screen.getByText('6 of 9 worried entries were tagged Too loud')).toBeVisible();
});

describe('custom tags', () => {
  async function addTag(label: string) {
    await renderScreen('CustomTags', { role: 'parent' });
    await pressButton('New tag');
    await fillField('Tag', label);
    await pressButton('Add tag');
  }

  test('can be added', async () => {
    await addTag('Swimming');

    expect(screen.getByText('Swimming')).toBeVisible();
  });

  test('cannot repeat a built-in tag', async () => {
    await addTag('too loud');

    expect(screen.getByText('“Too loud” is already a tag.')).toBeVisible();
  });

  test('are deleted after confirmation', async () => {
    await addTag('Swimming');

    await pressButton('Delete Swimming');
    await pressButton('Delete tag');

    expect(screen.queryByText('Swimming')).toBeNull();
  });
});
