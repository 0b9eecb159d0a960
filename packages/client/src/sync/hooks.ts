import { useStore } from 'zustand';
import { useClient } from '../client-context';
import { useHouseholdClient } from '../household/hooks';
import { getRejectionTitle, syncMessages } from './messages';

interface SyncStatus {
  /** True while the most recent sync has failed. */
  isOffline: boolean;
  /** The number of mutations that are stored on this device only. */
  pendingCount: number;
  retrySync(): Promise<void>;
}

export function useSyncStatus(): SyncStatus {
  const household = useHouseholdClient();
  return {
    isOffline: useStore(household.connectionStore, ({ isOffline }) => isOffline),
    pendingCount: useStore(household.store, ({ pendingCount }) => pendingCount),
    retrySync: household.syncNow,
  };
}

export interface SyncNotice {
  id: string;
  title: string;
  message: string;
  dismiss(): void;
}

/** Lists what could not be saved: storage failures, and queued mutations that the server refused. */
export function useSyncNotices(): SyncNotice[] {
  const { failureStore } = useClient().storage;
  const household = useHouseholdClient();
  const { failure } = useStore(failureStore);
  const rejectedMutations = useStore(household.store, (state) => state.rejectedMutations);

  const notices = rejectedMutations.map((rejected): SyncNotice => ({
    id: rejected.id,
    title: getRejectionTitle(rejected),
    message: rejected.rejection.message,
    dismiss: () => household.dismissRejection(rejected.id),
  }));
  if (failure !== null) {
    notices.unshift({
      id: failure,
      title: 'There is a problem with saving',
      message: syncMessages.storageFailures[failure],
      dismiss: () => failureStore.setState({ failure: null }),
    });
  }
  return notices;
}
