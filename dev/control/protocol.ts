import type { PushMessage } from '@daily-routine/server/src/services/push-sender';

export const CONTROL_SOCKET_PATH = '/events';

export interface SignInCode {
  email: string;
  code: string;
}

export interface ControlState {
  apiUrl: string;
  portalUrl: string;
  /** The latest emailed code of each address, newest first. */
  signInCodes: SignInCode[];
}

/** What the control server sends to every socket on `CONTROL_SOCKET_PATH`. */
export type ControlEvent =
  | { type: 'connected'; now: string; state: ControlState }
  | { type: 'clock_changed'; now: string }
  | { type: 'email_received'; signInCodes: SignInCode[] }
  | { type: 'push_sent'; message: PushMessage };
