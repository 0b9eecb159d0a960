import { SECOND_MS } from '@daily-routine/domain/common/dates';
import type { ServerMessage } from '@daily-routine/domain/realtime/messages';
import type { QueryClient } from '@tanstack/react-query';
import { createApiClient } from './api/api-client';
import { createRequestSender } from './api/http';
import { createQueryClient, getDevicesQueryKey, getHistoryQueryKey } from './api/query-client';
import type { ClientDependencies } from './dependencies';
import type { HouseholdClient } from './household/household-client';
import type { ClientServices } from './household/household-context';
import { createHouseholds, type Households } from './household/households';
import { openConnection } from './realtime/connection';
import { authorizeRequests, createSession, type Session } from './session/session';
import { createJsonStorage } from './storage/json-storage';
import { createCorrectedClock } from './time/corrected-clock';

/** Everything below the UI. It loads stored data synchronously and works with no UI mounted. */
export interface Client extends ClientServices {
  session: Session;
  households: Households;
  queryClient: QueryClient;
  /** Sends the queued alerts and mutations of every household, and syncs. Never rejects. */
  flushQueues(): Promise<void>;
  /** Syncs, opens the socket and starts following the time. */
  enterForeground(): void;
  /** Closes the socket, which a suspended phone would leave open but dead. */
  enterBackground(): void;
  /** Stops all timers and connections. Stored data is kept. */
  dispose(): void;
}

export function createClient(dependencies: ClientDependencies): Client {
  const storage = createJsonStorage(dependencies.storage, dependencies.cryptography.createUuid);
  const clock = createCorrectedClock(dependencies.clock, storage);
  const sendRequest = createRequestSender(dependencies.network, dependencies.apiUrl);
  const session = createSession(dependencies, storage, sendRequest);
  const api = createApiClient(authorizeRequests(sendRequest, session));
  const services: ClientServices = { dependencies, api, clock, storage };
  const households = createHouseholds(services);
  const queryClient = createQueryClient();

  let isForeground = false;
  let clockTimer: ReturnType<typeof setInterval> | undefined;
  let closeConnection: (() => void) | undefined;

  async function flushQueues(): Promise<void> {
    clock.updateMinuteStore();
    const { all } = households.store.getState();
    await Promise.all(
      all.flatMap(({ alertOutbox, syncNow }) => [alertOutbox.flushAlerts(), syncNow()]),
    );
  }

  function invalidateQueries({ householdId }: Pick<HouseholdClient, 'householdId'>): void {
    void queryClient.invalidateQueries({ queryKey: getHistoryQueryKey(householdId) });
    void queryClient.invalidateQueries({ queryKey: getDevicesQueryKey(householdId) });
  }

  function handleServerMessage(message: ServerMessage): void {
    const { all } = households.store.getState();
    if (message.type === 'ready') {
      // Changes made while the socket was closed were not announced.
      void flushQueues();
      all.forEach(invalidateQueries);
    } else if (message.type === 'household_changed') {
      const household = all.find(({ householdId }) => householdId === message.householdId);
      // A child's phone shows its alerts from its own queue.
      if (message.alert !== undefined && household?.role === 'parent') {
        household.addAnnouncedAlert(message.alert);
      }
      if (household?.store.getState().version !== message.version) {
        void household?.syncNow();
      }
      invalidateQueries(message);
    } else if (message.type === 'devices_changed') {
      void queryClient.invalidateQueries({ queryKey: getDevicesQueryKey(message.householdId) });
    }
  }

  /** Closes the socket, then syncs and reopens it if a user is signed in and the app is visible. */
  function resetConnection(): void {
    closeConnection?.();
    closeConnection = undefined;
    if (isForeground && session.getAccount() !== null) {
      closeConnection = openConnection(dependencies, session, handleServerMessage);
      void flushQueues();
    }
  }

  function setForeground(isVisible: boolean): void {
    isForeground = isVisible;
    clearInterval(clockTimer);
    if (isForeground) {
      // Polling also notices a change of the device's clock, which a timer set for midnight would miss.
      clockTimer = setInterval(clock.updateMinuteStore, SECOND_MS);
    }
    resetConnection();
  }

  households.setAccount(session.getAccount());
  const unsubscribeFromSession = session.store.subscribe((_state, previousState) => {
    const account = session.getAccount();
    if (previousState.status === 'signed_in' && previousState.account.userId !== account?.userId) {
      queryClient.clear();
    }
    households.setAccount(account);
    resetConnection();
  });
  const unsubscribeFromNetwork = dependencies.network.subscribeToStatus(() => {
    resetConnection();
    void flushQueues();
  });

  return {
    ...services,
    session,
    households,
    queryClient,
    flushQueues,
    enterForeground: () => setForeground(true),
    enterBackground: () => setForeground(false),
    dispose() {
      setForeground(false);
      unsubscribeFromSession();
      unsubscribeFromNetwork();
      households.store.getState().all.forEach((household) => household.dispose());
      queryClient.clear();
    },
  };
}
