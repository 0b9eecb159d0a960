import { buildRedemption, buildReward } from '@daily-routine/domain/rewards/testing/builders';
import { listLedgerEntriesEndpoint } from '@daily-routine/domain/stars/endpoints';
import { getLedgerSortKey } from '@daily-routine/domain/stars/selectors';
import { buildLedgerEntry } from '@daily-routine/domain/stars/testing/build-ledger-entry';
import { buildState } from '@daily-routine/domain/testing/household-fixture';
import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/render-app';
import { openTab, pressButton, pressControl } from '../../testing/user-actions';

const reward = buildReward();
const ledgerEntries = [buildLedgerEntry('2027-01-11', { title: 'Recent task' })];

async function renderStars(starBalance: number, overrides: Parameters<typeof buildState>[0] = {}) {
  const state = buildState({ rewards: [reward], household: { starBalance }, ...overrides });
  const app = await renderApp({ state });
  await openTab('Stars');
  return app;
}

test('a reward that costs more than the balance says how many stars are missing', async () => {
  await renderStars(7);

  expect(screen.getByRole('button', { name: '1 more star for Game time' })).toBeDisabled();
});

test('the confirmation shows the balance before and after the swap', async () => {
  await renderStars(14);

  await pressButton('Swap for Game time');

  expect(screen.getByText('You have 14 stars. You will have 6.')).toBeOnTheScreen();
});

test('a cost that changes during the confirmation is not charged', async () => {
  const { server, client } = await renderStars(14);
  await pressButton('Swap for Game time');
  server.runAsParent('updateReward', { rewardId: reward.id, fields: { cost: 12 } });
  await act(client.flushQueues);

  await pressButton('Swap 8 stars');

  expect(screen.getByText(/changed from 8 to 12/)).toBeOnTheScreen();
});

test('undoing a pending swap returns the stars', async () => {
  await renderStars(2, { redemptions: [buildRedemption()] });

  await pressButton('Undo the swap for Game time');

  expect(screen.getByLabelText('You have 10 stars')).toBeOnTheScreen();
});

test('a chosen goal shows the progress towards it', async () => {
  await renderStars(3);

  await pressButton(/Choose a goal/);
  await pressControl('radio', /Game time/);

  expect(screen.getByLabelText('Your goal: Game time, 3 of 8')).toBeOnTheScreen();
});

test('the history shows the snapshot while offline', async () => {
  const { server } = await renderStars(3, { ledgerEntries });
  server.setFailureMode('drop_requests');

  await pressControl('radio', 'History');

  expect(screen.getByText('Recent task')).toBeOnTheScreen();
});

test('the history continues from the snapshot through older pages', async () => {
  const { server } = await renderStars(9, { ledgerEntries });
  const olderEntry = buildLedgerEntry('2026-12-02', { title: 'Older task' });
  const oldestEntry = buildLedgerEntry('2026-12-01', { title: 'Oldest task' });
  server.handleEndpoint(listLedgerEntriesEndpoint, ({ query }) =>
    query.cursor === undefined
      ? { entries: [olderEntry], nextCursor: getLedgerSortKey(olderEntry) }
      : { entries: [oldestEntry], nextCursor: null },
  );

  await pressControl('radio', 'History');
  await pressButton('Show older stars');

  await screen.findByText('Oldest task');
  expect(screen.getAllByText(/^(Recent|Older|Oldest) task$/)).toHaveLength(3);
});
