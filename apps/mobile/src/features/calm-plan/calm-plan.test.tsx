import { sendHelpRequestEndpoint } from '@daily-routine/domain/alerts/endpoints';
import { HOUR_MS, SECOND_MS } from '@daily-routine/domain/common/dates';
import { listCalmStrategies } from '@daily-routine/domain/calm-plan/selectors';
import { buildLogEntry } from '@daily-routine/domain/feelings/testing/log-entries';
import { buildState, START_TIME } from '@daily-routine/domain/testing/household-fixture';
import { act, screen } from '@testing-library/react-native';
import { renderApp, renderScreen } from '../../testing/render-app';
import { fillField, openTab, pressButton } from '../../testing/user-actions';

const calmStrategies = ['Stroke the dog', 'Sit in my den'].map((title, sortIndex) => ({
  id: crypto.randomUUID(),
  title,
  icon: 'rainbow',
  sortIndex,
  updatedAt: START_TIME,
}));

describe('the offer after a difficult feeling', () => {
  async function renderFeelingsAfter(intensity: number) {
    const logEntries = [buildLogEntry({ intensity })];
    const app = await renderApp({ state: buildState({ logEntries, calmStrategies }) });
    await openTab('Feelings');
    return app;
  }

  test('does not open the plan by itself', async () => {
    await renderFeelingsAfter(4);

    expect(screen.queryByText('Stroke the dog')).toBeNull();
  });

  test('opens the plan on request', async () => {
    await renderFeelingsAfter(4);

    await pressButton('Open my calm plan');

    expect(screen.getByText('Stroke the dog')).toBeVisible();
  });

  test('sends a message alert for "Tell a parent"', async () => {
    const { client, server } = await renderFeelingsAfter(4);
    const receiveAlert = jest.fn(() => ({}));
    server.handleEndpoint(sendHelpRequestEndpoint, receiveAlert);

    await pressButton('Tell a parent');
    await act(client.flushQueues);

    expect(receiveAlert).toHaveBeenCalledWith({
      body: expect.objectContaining({ kind: 'message' }),
    });
  });

  test('is not made at intensity 3', async () => {
    await renderFeelingsAfter(3);

    expect(screen.queryByText('Open my calm plan')).toBeNull();
  });

  test('can be dismissed', async () => {
    await renderFeelingsAfter(4);

    await pressButton('No, thank you');

    expect(screen.queryByText('Open my calm plan')).toBeNull();
  });

  test('ends after an hour', async () => {
    const { client, platform } = await renderFeelingsAfter(4);

    platform.clock.advanceBy(HOUR_MS);
    await act(client.flushQueues);

    expect(screen.queryByText('Open my calm plan')).toBeNull();
  });
});

test('breathing sets the pace in words when motion is reduced', async () => {
  const { platform } = await renderScreen('Breathing', {
    displaySettings: { isMotionReduced: true },
  });
  await pressButton('Start');

  platform.clock.advanceBy(4 * SECOND_MS);

  expect(await screen.findByText('Breathe out')).toBeVisible();
});

test('the screen stays on during the breathing exercise', async () => {
  const { platform } = await renderScreen('Breathing');

  await pressButton('Start');

  expect(platform.display.store.getState().keepAwakeCount).toBe(1);
});

test('the screen can turn off after the breathing exercise', async () => {
  const { platform } = await renderScreen('Breathing');
  await pressButton('Start');

  await pressButton('Stop');

  expect(platform.display.store.getState().keepAwakeCount).toBe(0);
});

describe("a parent's editor", () => {
  async function renderEditor() {
    const state = buildState({ calmStrategies });
    const { client, server } = await renderScreen('CalmPlanEditor', { role: 'parent', state });
    return {
      async syncTitles() {
        await act(client.flushQueues);
        return listCalmStrategies(server.getState()).map((strategy) => strategy.title);
      },
    };
  }

  test('adds a suggestion', async () => {
    const { syncTitles } = await renderEditor();

    await pressButton('Add Listen to music');

    expect(await syncTitles()).toContain('Listen to music');
  });

  test("adds an idea in the family's words", async () => {
    const { syncTitles } = await renderEditor();

    await pressButton('Write your own');
    await fillField('What to do', 'Watch the fish');
    await pressButton('Save idea');

    expect(await syncTitles()).toContain('Watch the fish');
  });

  test('moves an idea', async () => {
    const { syncTitles } = await renderEditor();

    await pressButton('Options for Stroke the dog');
    await pressButton('Move down');

    expect(await syncTitles()).toEqual(['Sit in my den', 'Stroke the dog']);
  });

  test('deletes an idea after confirmation', async () => {
    const { syncTitles } = await renderEditor();

    await pressButton('Options for Stroke the dog');
    await pressButton('Delete');
    await pressButton('Delete idea');

    expect(await syncTitles()).toEqual(['Sit in my den']);
  });
});
