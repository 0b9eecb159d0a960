import { computeSignature, type ParentKey } from '@daily-routine/domain/credentials/keys';
import type { MutationInput, MutationName } from '@daily-routine/domain/sync/mutators';
import { getMutator, parseMutation } from '@daily-routine/domain/sync/parse-mutation';
import type { Outcome } from '@daily-routine/domain/sync/schemas';
import { createAlertOutbox, type AlertOutbox } from '../alerts/alert-outbox';
import { createParentAccess, type ParentAccess } from '../credentials/parent-access';
import { createReplica, type Replica } from '../sync/replica';
import { createSyncEngine, type SyncEngine } from '../sync/sync-engine';
import type { HouseholdContext } from './household-context';

/**
 * On a phone, stores and applies the mutation before it returns, and syncs it later. In the portal,
 * and for a mutator that `requiresNetwork`, waits for the server's answer. Never rejects.
 * @param parentKey Signs a parent's mutation in a child's session. Defaults to parent mode's key.
 */
export type SubmitMutation = <Name extends MutationName>(
  name: Name,
  input: MutationInput<Name>,
  parentKey?: ParentKey,
) => Promise<Outcome>;

/** One user's access to one household. */
export interface HouseholdClient
  extends
    Pick<HouseholdContext, 'householdId' | 'userId' | 'role' | 'keyPrefix'>,
    Pick<Replica, 'store' | 'addAnnouncedAlert' | 'dismissRejection'>,
    Pick<SyncEngine, 'connectionStore' | 'syncNow'> {
  submitMutation: SubmitMutation;
  parentAccess: ParentAccess;
  alertOutbox: AlertOutbox;
  dispose(): void;
}

export function createHouseholdClient(context: HouseholdContext): HouseholdClient {
  const { householdId, userId, role, keyPrefix, clock, dependencies } = context;
  const replica = createReplica(context);
  const syncEngine = createSyncEngine({ ...context, replica });
  const parentAccess = createParentAccess(context, replica.store);
  const alertOutbox = createAlertOutbox(context, replica.store, syncEngine.syncNow);
  const unsubscribeFromClock = clock.minuteStore.subscribe(replica.updateToday);

  function getSigningKey(name: MutationName, parentKey: ParentKey | undefined): ParentKey | null {
    const { requiredRole } = getMutator({ name });
    const needsSignature =
      role === 'child' && (requiredRole === 'parent' || requiredRole === 'validator');
    return needsSignature ? (parentKey ?? parentAccess.store.getState().parentModeKey) : null;
  }

  const submitMutation: SubmitMutation = async (name, input, parentKey) => {
    const id = dependencies.cryptography.createUuid();
    const timeZone = replica.store.getState().visible?.state.household.timeZone;
    const body = JSON.stringify({ id, name, input, createdAt: clock.getNow(), timeZone });
    const signingKey = getSigningKey(name, parentKey);
    const parentSignature =
      signingKey === null ? undefined : computeSignature(signingKey.key, body);
    const envelope = { id, body, parentSignature };

    const parseResult = parseMutation(envelope);
    if (parseResult.status === 'rejected') {
      return parseResult;
    }
    if (dependencies.clientKind === 'portal' || getMutator({ name }).requiresNetwork) {
      return syncEngine.sendUnqueued(envelope);
    }
    const authority = role === 'parent' ? 'account' : (signingKey?.kind ?? 'child');
    const outcome = replica.enqueueMutation({
      id,
      envelope,
      mutation: parseResult.mutation,
      authority,
    });
    void syncEngine.syncNow();
    return outcome;
  };

  return {
    householdId,
    userId,
    role,
    keyPrefix,
    store: replica.store,
    addAnnouncedAlert: replica.addAnnouncedAlert,
    dismissRejection: replica.dismissRejection,
    connectionStore: syncEngine.connectionStore,
    syncNow: syncEngine.syncNow,
    submitMutation,
    parentAccess,
    alertOutbox,
    dispose() {
      unsubscribeFromClock();
      syncEngine.dispose();
      alertOutbox.dispose();
    },
  };
}
