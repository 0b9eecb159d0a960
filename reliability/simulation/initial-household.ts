import type { CredentialKind } from '@daily-routine/domain/credentials/schemas';
import { buildPlaceFields } from '@daily-routine/domain/places/testing/build-place';
import type { Envelope } from '@daily-routine/domain/sync/schemas';
import {
  buildEnvelope,
  buildPinInput,
  buildTaskFields,
} from '@daily-routine/domain/testing/household-fixture';
import { formatUuid } from './uuids';

/** No command edits this place, so each of its transitions is due an alert. */
export const WATCHED_PLACE_ID = formatUuid(99);

/** The household starts with the first key of each kind. */
export const credentialKeys: Record<CredentialKind, [string, ...string[]]> = {
  pin: ['1'.repeat(64), '2'.repeat(64), '3'.repeat(64), '4'.repeat(64)],
  nfc: ['a'.repeat(64), 'b'.repeat(64)],
};

/** Creates rows 0 and 1 of most collections, so that a short sequence has something to edit. */
export function buildInitialParentEnvelopes(): Envelope[] {
  const rowEnvelopes = [0, 1].flatMap((index) => {
    const id = formatUuid(index);
    const title = `Initial ${index}`;
    const icon = 'star';
    return [
      buildEnvelope('createTask', { taskId: id, fields: buildTaskFields({ title }) }),
      buildEnvelope('createCalmStrategy', { strategyId: id, fields: { title, icon } }),
      buildEnvelope('createPlace', {
        placeId: id,
        fields: buildPlaceFields({ name: title, isHome: index === 0 }),
      }),
      buildEnvelope('createContact', {
        contactId: id,
        fields: { name: title, phone: '999', icon },
      }),
      buildEnvelope('validateTask', { taskId: id, date: '2027-01-09', stars: 6 }),
      buildEnvelope('createReward', { rewardId: id, fields: { title, icon, cost: 4 } }),
    ];
  });
  return [
    buildEnvelope('setPin', buildPinInput(credentialKeys.pin[0])),
    buildEnvelope('registerCard', { key: credentialKeys.nfc[0] }),
    ...rowEnvelopes,
    buildEnvelope('createPlace', {
      placeId: WATCHED_PLACE_ID,
      fields: buildPlaceFields({ name: 'School', isHome: false }),
    }),
  ];
}

/** Leaves two pending swaps, a feeling, and enough stars for one more swap. */
export function buildInitialChildEnvelopes(): Envelope[] {
  return [
    ...[0, 1]
      .map(formatUuid)
      .map((id) =>
        buildEnvelope('redeemReward', { redemptionId: id, rewardId: id, expectedCost: 4 }),
      ),
    buildEnvelope('createLogEntry', {
      entryId: formatUuid(0),
      fields: { emotion: 'calm', intensity: 3, tags: [], note: '' },
    }),
  ];
}
