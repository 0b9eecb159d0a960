import {
  refreshSessionEndpoint,
  requestCodeEndpoint,
  signInChildEndpoint,
  signInEndpoint,
  signOutEndpoint,
} from '@daily-routine/domain/accounts/endpoints';
import { accountSchema, type Account } from '@daily-routine/domain/accounts/schemas';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient } from '../api/api-client';
import { ApiError, hasErrorCode } from '../api/errors';
import type { SendRequest } from '../api/http';
import type { ClientDependencies } from '../dependencies';
import type { JsonStorage } from '../storage/json-storage';

const ACCOUNT_KEY = 'account';
const REFRESH_TOKEN_KEY = 'refresh-token';

export type SessionState =
  /** The portal only: its cookie has not been checked yet, or the check could not reach the server. */
  | { status: 'restoring' | 'unreachable' }
  /** `hasEnded` is true if the server ended the session, and false if the user signed out. */
  | { status: 'signed_out'; hasEnded: boolean }
  | { status: 'signed_in'; account: Account };

/** `parent_code` is a code that a parent displays for the child; `email` is then the parent's. */
export type SignInMethod = 'email_code' | 'parent_code';

export interface Session {
  store: StoreApi<SessionState>;
  getAccount(): Account | null;
  requestCode(email: string): Promise<void>;
  signIn(method: SignInMethod, email: string, code: string): Promise<void>;
  /** A phone signs out even when offline. The portal rejects then, because its cookie would remain. */
  signOut(): Promise<void>;
  /** Signs the portal in from its cookie. Never rejects. */
  restoreSession(): Promise<void>;
  getAccessToken(): Promise<string>;
  /** Also reloads the account. Concurrent calls share one request. */
  refreshAccessToken(): Promise<string>;
}

export function createSession(
  { clientKind, deviceName, secureStorage }: ClientDependencies,
  storage: JsonStorage,
  sendRequest: SendRequest,
): Session {
  const api = createApiClient(sendRequest);
  const store = createStore<SessionState>(getInitialState);
  let isAccountStored = true;
  let accessToken: string | null = null;
  let activeRefresh: Promise<string> | null = null;
  /** Incremented by sign-in and sign-out, so that a late refresh response is ignored. */
  let generation = 0;

  function getInitialState(): SessionState {
    const account = storage.readValue(ACCOUNT_KEY, accountSchema);
    if (account !== null) {
      return { status: 'signed_in', account };
    }
    return clientKind === 'portal'
      ? { status: 'restoring' }
      : { status: 'signed_out', hasEnded: false };
  }

  function getAccount(): Account | null {
    const state = store.getState();
    return state.status === 'signed_in' ? state.account : null;
  }

  function setSignedIn(response: { accessToken: string; account: Account }): void {
    accessToken = response.accessToken;
    if (JSON.stringify(response.account) !== JSON.stringify(getAccount())) {
      isAccountStored = storage.writeValue(ACCOUNT_KEY, response.account);
      store.setState({ status: 'signed_in', account: response.account }, true);
    }
  }

  /** Without a stored account, the next start would be signed out. */
  function retryAccountWrite(): void {
    const account = getAccount();
    if (account !== null && !isAccountStored) {
      isAccountStored = storage.writeValue(ACCOUNT_KEY, account);
    }
  }

  async function setSignedOut(hasEnded: boolean): Promise<void> {
    generation += 1;
    accessToken = null;
    store.setState({ status: 'signed_out', hasEnded }, true);
    storage.removeValue(ACCOUNT_KEY);
    await secureStorage.removeItem(REFRESH_TOKEN_KEY);
  }

  async function readRefreshToken(): Promise<string | undefined> {
    return (await secureStorage.getItem(REFRESH_TOKEN_KEY)) ?? undefined;
  }

  async function requestAccessToken(): Promise<string> {
    const requestGeneration = generation;
    try {
      const body = { refreshToken: await readRefreshToken() };
      const response = await api.callEndpoint(refreshSessionEndpoint, { body });
      if (requestGeneration === generation) {
        setSignedIn(response);
      }
      return response.accessToken;
    } catch (error) {
      // Only the server's explicit answer ends a session; a network or keychain error does not.
      if (
        hasErrorCode(error, 'session_ended') &&
        requestGeneration === generation &&
        store.getState().status !== 'signed_out'
      ) {
        await setSignedOut(getAccount() !== null);
      }
      throw error;
    }
  }

  function refreshAccessToken(): Promise<string> {
    activeRefresh ??= requestAccessToken().finally(() => {
      activeRefresh = null;
    });
    return activeRefresh;
  }

  return {
    store,
    getAccount,
    refreshAccessToken,
    async getAccessToken() {
      retryAccountWrite();
      return accessToken ?? refreshAccessToken();
    },
    async requestCode(email) {
      await api.callEndpoint(requestCodeEndpoint, { body: { email } });
    },
    async signIn(method, email, code) {
      const endpoint = method === 'email_code' ? signInEndpoint : signInChildEndpoint;
      const response = await api.callEndpoint(endpoint, {
        body: { email, code, clientKind, deviceName },
      });
      generation += 1;
      if (response.refreshToken !== undefined) {
        await secureStorage.setItem(REFRESH_TOKEN_KEY, response.refreshToken);
      }
      setSignedIn(response);
    },
    async signOut() {
      const body = { refreshToken: await readRefreshToken() };
      const request = api.callEndpoint(signOutEndpoint, { body });
      if (clientKind === 'portal') {
        await request;
      }
      await Promise.allSettled([request, setSignedOut(false)]);
    },
    async restoreSession() {
      try {
        await refreshAccessToken();
      } catch {
        if (store.getState().status === 'restoring') {
          store.setState({ status: 'unreachable' }, true);
        }
      }
    },
  };
}

/** Adds the access token to each request, and repeats it once with a new token after a 401. */
export function authorizeRequests(sendRequest: SendRequest, session: Session): SendRequest {
  return async (request) => {
    const sendWithToken = (token: string): ReturnType<typeof request.readBody> =>
      sendRequest({
        ...request,
        headers: { ...request.headers, authorization: `Bearer ${token}` },
      });

    const accessToken = await session.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) {
        return sendWithToken(await session.refreshAccessToken());
      }
      throw error;
    }
  };
}
