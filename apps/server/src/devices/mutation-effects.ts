import { addMilliseconds, MINUTE_MS } from '@daily-routine/domain/common/dates';
import type { CollectionName, Row } from '@daily-routine/domain/household/state';
import { loadChildName } from '../accounts/memberships';
import type { AppliedBatch, MutationEffect } from '../sync/mutation-effect';
import { listChangedSettings } from './changed-settings';
import { deferPush } from './deferred-pushes';
import { createRedemptionNotice } from './messages';
import { pushToParents } from './notify-parents';

const AWAITING_PUSH_DELAY_MS = 15 * MINUTE_MS;

/** Lists the rows that the batch wrote, as they are after the whole batch. */
function listWrittenRows<Name extends CollectionName>(
  { mutations, state }: AppliedBatch,
  collection: Name,
): Row<Name>[] {
  const writtenIds = mutations
    .flatMap(({ changes }) => changes)
    .flatMap((change) =>
      change.type === 'put_row' && change.collection === collection ? change.row.id : [],
    );
  const rows: Row<Name>[] = state[collection];
  return rows.filter(({ id }) => writtenIds.includes(id));
}

const pushRedemptions: MutationEffect = async (transaction, batch) => {
  const { householdId } = batch.actor;
  const redemptions = listWrittenRows(batch, 'redemptions').filter(
    ({ state }) => state === 'pending',
  );
  for (const redemption of redemptions) {
    const notice = createRedemptionNotice(
      await loadChildName(transaction, householdId),
      redemption,
    );
    await pushToParents(transaction, { type: 'redemption', householdId }, notice);
  }
};

const deferAwaitingTasksPush: MutationEffect = async (transaction, batch) => {
  const instances = listWrittenRows(batch, 'taskInstances').filter(
    ({ state }) => state === 'awaiting',
  );
  await deferPush(transaction, {
    householdId: batch.actor.householdId,
    type: 'awaiting_tasks',
    subjects: instances.map(({ id }) => id),
    dueAt: addMilliseconds(batch.now, AWAITING_PUSH_DELAY_MS),
  });
};

const deferSettingsNotice: MutationEffect = async (transaction, { actor, mutations, now }) => {
  const pinMutations = mutations.filter(({ authority }) => authority === 'pin');
  await deferPush(transaction, {
    householdId: actor.householdId,
    type: 'settings_changed',
    subjects: listChangedSettings(pinMutations.flatMap(({ changes }) => changes)),
    dueAt: now,
  });
};

const deferSyncHint: MutationEffect = async (
  transaction,
  { actor: { householdId, role }, now },
) => {
  if (role === 'parent') {
    await deferPush(transaction, {
      householdId,
      type: 'sync_hint',
      subjects: [householdId],
      dueAt: now,
    });
  }
};

export const deviceMutationEffects = [
  pushRedemptions,
  deferAwaitingTasksPush,
  deferSettingsNotice,
  deferSyncHint,
];
