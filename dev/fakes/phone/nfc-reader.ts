import type { KeyValueStorage } from '@daily-routine/client/dependencies';
import { addMilliseconds } from '@daily-routine/domain/common/dates';
import type {
  NfcReader,
  NfcStatus,
  TagReadResult,
} from '@daily-routine/mobile/src/platform/nfc-reader';
import type { StoreApi } from 'zustand/vanilla';
import type { FakeClock } from '../clock';
import { createPersistentStore } from './persistent-store';

interface FakeNfcState {
  status: NfcStatus;
  isReading: boolean;
}

export interface FakeNfcReader extends NfcReader {
  store: StoreApi<FakeNfcState>;
  setStatus(status: NfcStatus): void;
  /** Holds a tag to the phone; null is a tag that gives no ID. Ignored unless a read is in progress. */
  presentTag(tagId: string | null): void;
}

/** A read times out when `clock` passes its deadline. */
export function createFakeNfcReader(
  clock: FakeClock,
  systemStorage: KeyValueStorage,
): FakeNfcReader {
  const store = createPersistentStore<FakeNfcState>(systemStorage, 'nfc', {
    status: 'available',
    isReading: false,
  });
  // A read does not outlive the app's process.
  store.setState({ isReading: false });
  let finishRead: ((result: TagReadResult) => void) | null = null;

  function startTimeout(timeoutMs: number): () => void {
    const deadline = addMilliseconds(clock.getNow(), timeoutMs);
    function checkDeadline(): void {
      if (clock.getNow() >= deadline) {
        finishRead?.({ status: 'timeout' });
      }
    }
    const unsubscribe = clock.subscribe(checkDeadline);
    const timer = clock.getState().mode === 'running' ? setInterval(checkDeadline, 250) : undefined;
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }

  return {
    store,
    setStatus: (status) => store.setState({ status }),
    presentTag: (tagId) =>
      finishRead?.(tagId === null ? { status: 'unreadable' } : { status: 'success', tagId }),
    getStatus: async () => store.getState().status,
    cancelRead: () => finishRead?.({ status: 'cancelled' }),
    async readTag({ timeoutMs }) {
      finishRead?.({ status: 'cancelled' });
      if (store.getState().status !== 'available') {
        return { status: 'unavailable' };
      }
      return new Promise((resolve) => {
        const cancelTimeout = startTimeout(timeoutMs);
        finishRead = (result) => {
          finishRead = null;
          cancelTimeout();
          store.setState({ isReading: false });
          resolve(result);
        };
        store.setState({ isReading: true });
      });
    },
  };
}
