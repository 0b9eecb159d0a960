import type { RequiredRole } from '@daily-routine/domain/sync/mutator';
import { mutators, type MutationName } from '@daily-routine/domain/sync/mutators';
import fc from 'fast-check';
import {
  networkFaults,
  writeFaults,
  type Actor,
  type Command,
  type MutationCommand,
} from './commands';
import { inputBuilders, type Choices } from './mutation-inputs';

const MAX_GROUP_COUNT = 50;
const DAY_MINUTES = 24 * 60;

const child: Actor = { deviceName: 'childPhone' };
const pinHolder: Actor = { deviceName: 'childPhone', credential: 'pin' };
const cardHolder: Actor = { deviceName: 'childPhone', credential: 'nfc' };
const parents: Actor[] = [{ deviceName: 'parentPhone' }, { deviceName: 'portal' }];

const permittedActors: Record<RequiredRole, Actor[]> = {
  child: [child],
  member: [child, ...parents],
  validator: [pinHolder, cardHolder, ...parents],
  parent: [pinHolder, ...parents],
};

/** The default is 1. These mutations move stars, or change the rules for queued work. */
const mutationWeights: Partial<Record<MutationName, number>> = {
  validateTask: 6,
  completeTask: 3,
  redeemReward: 2,
  setTimeZone: 2,
};

/** What the child's phone does during an outage, and what a parent does in the portal meanwhile. */
const conflicts: { onPhone: MutationName[]; inPortal: MutationName }[] = [
  { onPhone: ['validateTask'], inPortal: 'validateTask' },
  { onPhone: ['validateTask', 'redeemReward', 'redeemReward'], inPortal: 'setPin' },
  { onPhone: ['completeTask', 'validateTask'], inPortal: 'deleteTask' },
  { onPhone: ['completeTask', 'createLogEntry', 'updateLogEntry'], inPortal: 'setTimeZone' },
  { onPhone: ['completeTask', 'undoCompletion'], inPortal: 'validateTask' },
  { onPhone: ['completeTask'], inPortal: 'returnTask' },
  { onPhone: ['createContact'], inPortal: 'deleteContact' },
  { onPhone: ['deleteReward'], inPortal: 'createReward' },
  { onPhone: ['redeemReward'], inPortal: 'updateReward' },
  { onPhone: ['cancelRedemption'], inPortal: 'declineRedemption' },
  { onPhone: ['cancelRedemption', 'redeemReward', 'redeemReward'], inPortal: 'approveRedemption' },
  { onPhone: ['updateTask'], inPortal: 'updateTask' },
  { onPhone: ['updateHelpCard'], inPortal: 'updateHelpCard' },
];

const choices = fc.record<Choices>({
  index: fc.nat(11),
  amount: fc.integer({ min: 1, max: 10 }),
  dayOffset: fc.constantFrom(0, 0, 0, 0, 0, -1, -1, 1, -20),
  isEnabled: fc.boolean(),
  text: fc.constantFrom('Swim', 'Read', ' Zoë’s "bag" 🎒 ', 'a\\b, {c}', 'Nul\0 half\uD83E'),
});

function createMutationCommand(name: MutationName): fc.Arbitrary<MutationCommand> {
  const actor = fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...permittedActors[mutators[name].requiredRole]) },
    { weight: 1, arbitrary: fc.constantFrom(child, cardHolder, ...parents) },
  );
  return fc
    .record({ actor, choices })
    .map(({ actor, choices }) => ({ type: 'submitMutation', name, ...actor, choices }));
}

function defineCommand<Type extends Command['type']>(
  type: Type,
  weight: number,
  fields: {
    [Key in Exclude<keyof Extract<Command, { type: Type }>, 'type'>]: fc.Arbitrary<
      Extract<Command, { type: Type }>[Key]
    >;
  },
): fc.WeightedArbitrary<Command> {
  const arbitrary = fc.record<object>(fields).map((values) => ({ type, ...values }) as Command);
  return { weight, arbitrary };
}

const mutationCommand = fc.oneof(
  ...(Object.keys(inputBuilders) as MutationName[]).map((name) => ({
    weight: mutationWeights[name] ?? 1,
    arbitrary: createMutationCommand(name),
  })),
);
const phoneName = fc.constantFrom('childPhone', 'childPhone', 'parentPhone');
const deviceName = fc.constantFrom('childPhone', 'childPhone', 'parentPhone', 'portal');

const command = fc.oneof(
  { weight: 55, arbitrary: mutationCommand },
  defineCommand('raiseAlert', 8, {
    action: fc.oneof(
      fc.constantFrom('lost', 'practice', 'safe'),
      fc.constantFrom('come_get_me', 'too_much', 'cannot_talk', 'difficult_feeling', 'ok'),
      fc.constantFrom('geofence_enter', 'geofence_exit'),
    ),
    hasPosition: fc.boolean(),
  }),
  defineCommand('wakeApp', 3, { deviceName }),
  defineCommand('restartApp', 3, {
    deviceName,
    failingReadIndex: fc.option(fc.nat(11), { freq: 2 }),
  }),
  defineCommand('endSession', 1, { deviceName }),
  defineCommand('setOnline', 7, { deviceName, isOnline: fc.boolean() }),
  defineCommand('setClockError', 3, {
    deviceName,
    minutes: fc.constantFrom(0, 5, -5, 180, -180, ...[2, -2, 365, -365].map(convertDaysToMinutes)),
  }),
  defineCommand('scheduleNetworkFaults', 8, {
    deviceName,
    faults: fc.array(fc.constantFrom(...networkFaults), { minLength: 1, maxLength: 3 }),
  }),
  defineCommand('scheduleWriteFault', 6, {
    deviceName: phoneName,
    fault: fc.constantFrom(...writeFaults),
    writeCount: fc.nat(7),
  }),
  defineCommand('deliverDelayedRequests', 2, {}),
  defineCommand('advanceTime', 6, {
    minutes: fc.constantFrom(1, 11, 300, 900, ...[1, 3, 8, 20].map(convertDaysToMinutes)),
    runsDayClose: fc.boolean(),
  }),
);

function convertDaysToMinutes(dayCount: number): number {
  return dayCount * DAY_MINUTES;
}

const outages: Command[] = [
  { type: 'setOnline', deviceName: 'childPhone', isOnline: false },
  {
    type: 'scheduleNetworkFaults',
    deviceName: 'childPhone',
    faults: ['drop_response', 'drop_response'],
  },
];

/** Single commands seldom collide. The commands of a conflict share `choices`, and so their row. */
const conflictCommands = fc
  .record({
    conflict: fc.constantFrom(...conflicts),
    outage: fc.constantFrom(...outages),
    choices,
    isPortalFirst: fc.boolean(),
    reconnects: fc.boolean(),
  })
  .map(({ conflict, outage, choices, isPortalFirst, reconnects }): Command[] => {
    const shared = { type: 'submitMutation', choices } as const;
    const onPhone = conflict.onPhone.map((name) => ({ ...shared, name, ...pinHolder }));
    const inPortal: Command = { ...shared, name: conflict.inPortal, deviceName: 'portal' };
    return [
      outage,
      ...(isPortalFirst ? [inPortal, ...onPhone] : [...onPhone, inPortal]),
      { type: 'setOnline', deviceName: 'childPhone', isOnline: reconnects },
    ];
  });

const commandGroup = fc.oneof(
  { weight: 10, arbitrary: fc.tuple(command) },
  { weight: 1, arbitrary: conflictCommands },
);

export const commandSequence = fc
  .array(commandGroup, { maxLength: MAX_GROUP_COUNT, size: 'max' })
  .map((groups) => groups.flat());
