import { createHelpActions, type HelpActions } from '@daily-routine/client/help/help-actions';
import { buildPosition } from '@daily-routine/domain/alerts/testing/builders';
import { computeVerifier, type ParentKey } from '@daily-routine/domain/credentials/keys';
import type { CredentialKind } from '@daily-routine/domain/credentials/schemas';
import type { TransitionKind } from '@daily-routine/domain/geofencing/schemas';
import type { Household } from '@daily-routine/domain/household/schemas';
import type { AlertAction, MutationCommand } from './commands';
import { credentialKeys, WATCHED_PLACE_ID } from './initial-household';
import { inputBuilders } from './mutation-inputs';
import type { Submission } from './recorder';
import type { Simulation } from './simulation';

/** Returns the key that this phone accepts, which is an old one if it has missed a change. */
function findAcceptedKey(household: Household, kind: CredentialKind): ParentKey | undefined {
  const credential = kind === 'pin' ? household.pin : household.card;
  const key = credentialKeys[kind].find((key) => computeVerifier(key) === credential?.verifier);
  return key === undefined ? undefined : { kind, key };
}

/** Does nothing if the device has no household on its screen. */
export function submitMutation(
  { devices, clock, recorder, createUuid, peekNextUuid }: Simulation,
  { name, deviceName, credential, choices }: MutationCommand,
): void {
  const { storage } = devices[deviceName].getProcess();
  const household = devices[deviceName].getHousehold();
  const visible = household?.store.getState().visible;
  if (!household || !visible) {
    return;
  }
  const input = inputBuilders[name]({ ...choices, ...visible, newId: createUuid() });
  const parentKey = credential && findAcceptedKey(visible.state.household, credential);
  const id = peekNextUuid();
  const submission: Submission = {
    id,
    name,
    deviceName,
    submittedAt: clock.getNow(),
    answer: { status: 'pending' },
  };
  recorder.submissions.push(submission);
  recorder.appendTrace(`${name} ${JSON.stringify({ deviceName, credential, id, input })}`);

  void household.submitMutation(name, input, parentKey).then((outcome) => {
    submission.answer = storage.isProcessStopped() ? { status: 'stopped' } : outcome;
    recorder.appendTrace(`  answer to ${id}: ${JSON.stringify(submission.answer)}`);
  });
}

/** Does nothing if the child's phone is signed out. */
export function raiseAlert(
  { devices: { childPhone }, recorder, createUuid, peekNextUuid }: Simulation,
  action: AlertAction,
  hasPosition: boolean,
): void {
  const { client, storage } = childPhone.getProcess();
  const household = childPhone.getHousehold();
  if (household === null) {
    return;
  }
  const id = peekNextUuid();
  const createdAt = client.clock.getNow();
  const recordedAt = client.dependencies.clock.getNow();
  const position = hasPosition ? buildPosition(1000, { recordedAt }) : null;
  const { helpRequests, transitions } = household.alertOutbox;
  client.storage.failureStore.setState({ failure: null });

  if (action === 'geofence_enter' || action === 'geofence_exit') {
    const event = { id: createUuid(), kind: action, placeId: WATCHED_PLACE_ID, createdAt };
    transitions.putReport({ ...event, isUncertain: false, position });
    void transitions.flushReports();
  } else {
    const helpActions = createHelpActions(client, household, {
      getLastKnownPosition: async () => null,
      getCurrentPosition: async () => position,
    });
    void runHelpAction(helpActions, action);
  }

  // There is no new entry if the action repeated or closed an open alert.
  const entries = [
    ...helpRequests.store.getState().entries,
    ...transitions.store.getState().entries,
  ];
  const kind = entries.find((entry) => entry.id === id)?.report.kind;
  if (kind !== undefined) {
    const { failure } = client.storage.failureStore.getState();
    const isStored = failure === null && !storage.isProcessStopped();
    recorder.raisedAlerts.push({ id, kind, createdAt, isStored });
    recorder.appendTrace(`  alert ${JSON.stringify({ id, createdAt, isStored })}`);
  }
}

function runHelpAction(
  helpActions: HelpActions,
  action: Exclude<AlertAction, TransitionKind>,
): Promise<void> {
  if (action === 'lost' || action === 'practice') {
    return helpActions.requestHelp({ isPractice: action === 'practice' });
  }
  return action === 'safe' ? helpActions.markSafe() : helpActions.sendMessage(action);
}
