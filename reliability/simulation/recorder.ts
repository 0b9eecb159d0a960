import type { Alert } from '@daily-routine/domain/alerts/schemas';
import type { Clock } from '@daily-routine/domain/common/clock';
import type { MutationName } from '@daily-routine/domain/sync/mutators';
import type { Outcome } from '@daily-routine/domain/sync/schemas';
import type { DeviceName } from './commands';

interface ServerRequest {
  type: 'request';
  occurredAt: string;
  deviceName: DeviceName;
  path: string;
  requestBody: string;
  statusCode: number;
  responseBody: string;
}

export type ServerEvent = ServerRequest | { type: 'day_close'; occurredAt: string };

export interface Submission {
  id: string;
  name: MutationName;
  deviceName: DeviceName;
  /** By the true clock. */
  submittedAt: string;
  /** What the user was told. `stopped` means that the app stopped before it could tell them. */
  answer: Outcome | { status: 'pending' | 'stopped' };
}

export interface RaisedAlert extends Pick<Alert, 'id' | 'kind' | 'createdAt'> {
  /** False if the app stopped before the alert was stored, or reported that storing it failed. */
  isStored: boolean;
}

/** What happened during one sequence, in order. */
export interface Recorder {
  serverEvents: ServerEvent[];
  submissions: Submission[];
  raisedAlerts: RaisedAlert[];
  /** Every star balance that any device displayed. */
  visibleBalances: Set<number>;
  /** The faults that took effect. A fault that was set up but never triggered is not listed. */
  faults: string[];
  traceLines: string[];
  recordFault(deviceName: DeviceName, fault: string): void;
  appendTrace(text: string): void;
}

export function createRecorder(clock: Clock): Recorder {
  const recorder: Recorder = {
    serverEvents: [],
    submissions: [],
    raisedAlerts: [],
    visibleBalances: new Set(),
    faults: [],
    traceLines: [],
    recordFault(deviceName, fault) {
      recorder.faults.push(fault);
      recorder.appendTrace(`  fault on ${deviceName}: ${fault}`);
    },
    appendTrace(text) {
      recorder.traceLines.push(`${clock.getNow().slice(0, 19)} ${text}`);
    },
  };
  return recorder;
}
