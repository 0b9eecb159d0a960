import type { Account } from '@daily-routine/domain/accounts/schemas';
import { useStore } from 'zustand';
import { useClient } from '../client-context';
import type { SessionState } from './session';

export function useSessionState(): SessionState {
  return useStore(useClient().session.store);
}

/** @throws Error if no user is signed in. */
export function useAccount(): Account {
  const state = useSessionState();
  if (state.status !== 'signed_in') {
    throw new Error(`useAccount requires a signed-in session, received status=${state.status}`);
  }
  return state.account;
}
