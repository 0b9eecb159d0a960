import type { HelpMessage } from '@daily-routine/domain/alerts/schemas';
import type { CredentialKind } from '@daily-routine/domain/credentials/schemas';
import type { MutationName } from '@daily-routine/domain/sync/mutators';
import type { Choices } from './mutation-inputs';

export const networkFaults = [
  'drop_request',
  'drop_response',
  'server_error',
  'duplicate_request',
  'delay_duplicate',
  'delay_request',
  'delay_response',
] as const;
export const writeFaults = ['stop_before_write', 'fail_write'] as const;

export type NetworkFault = (typeof networkFaults)[number];
export type WriteFault = (typeof writeFaults)[number];
export type DeviceName = 'childPhone' | 'parentPhone' | 'portal';
export type AlertAction =
  HelpMessage | 'lost' | 'practice' | 'safe' | 'geofence_enter' | 'geofence_exit';

export interface Actor {
  deviceName: DeviceName;
  /** What a parent presents at the child's phone. */
  credential?: CredentialKind;
}

export interface MutationCommand extends Actor {
  type: 'submitMutation';
  name: MutationName;
  choices: Choices;
}

export type Command =
  | MutationCommand
  | { type: 'raiseAlert'; action: AlertAction; hasPosition: boolean }
  | { type: 'wakeApp'; deviceName: DeviceName }
  | { type: 'restartApp'; deviceName: DeviceName; failingReadIndex: number | null }
  | { type: 'endSession'; deviceName: DeviceName }
  | { type: 'setOnline'; deviceName: DeviceName; isOnline: boolean }
  | { type: 'setClockError'; deviceName: DeviceName; minutes: number }
  | { type: 'scheduleNetworkFaults'; deviceName: DeviceName; faults: NetworkFault[] }
  | { type: 'scheduleWriteFault'; deviceName: DeviceName; fault: WriteFault; writeCount: number }
  | { type: 'deliverDelayedRequests' }
  | { type: 'advanceTime'; minutes: number; runsDayClose: boolean };
