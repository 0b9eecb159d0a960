import { expect, test } from 'vitest';
import { buildRedemption, buildReward } from '../rewards/testing/builders';
import { buildState, buildTask, START_TIME } from '../testing/household-fixture';
import { formatPhotoPicture, listPhotoUses, listReferencedPhotoIds } from './references';

const photoId = crypto.randomUUID();
const icon = formatPhotoPicture(photoId);

test('uses include steps and help card lines', () => {
  const steps = [{ id: crypto.randomUUID(), title: 'Rinse', icon, timerSeconds: null }];
  const helpCard = {
    headline: 'Hello',
    lines: [{ text: 'Call Mum', icon }],
    updatedAt: START_TIME,
  };
  const state = buildState({ tasks: [buildTask({ steps })], household: { helpCard } });

  expect(listPhotoUses(state, photoId).map(({ name }) => name)).toEqual(['Rinse', 'Call Mum']);
});

test('a deleted task is not a use', () => {
  const state = buildState({ tasks: [buildTask({ icon, deletedAt: START_TIME })] });

  expect(listPhotoUses(state, photoId)).toEqual([]);
});

test('a photo that only a redemption shows is still referenced', () => {
  const state = buildState({ rewards: [buildReward()], redemptions: [buildRedemption({ icon })] });

  expect(listReferencedPhotoIds(state)).toEqual([photoId]);
});
