import * as v from 'valibot';
import type { Alert } from '../alerts/schemas';

export const SOCKET_PATH = '/api/socket';

/** The close code for a refused token, an ended session, or a change to the user's account. */
export const SOCKET_CLOSE_REAUTHENTICATE = 4401;

/** `authenticate` is the first message, which keeps the token out of URLs and logs. */
export const clientMessageSchema = v.variant('type', [
  v.object({ type: v.literal('authenticate'), accessToken: v.string() }),
  v.object({ type: v.literal('ping') }),
]);
export type ClientMessage = v.InferOutput<typeof clientMessageSchema>;

/** Sent to every connected member of `householdId`. */
export type HouseholdMessage =
  | { type: 'household_changed'; householdId: string; version: string; alert?: Alert }
  | { type: 'devices_changed'; householdId: string };

/** `ready` confirms that the socket is subscribed to all of the user's households. */
export type ServerMessage = { type: 'ready' } | { type: 'pong' } | HouseholdMessage;
