import type { KeyValueStorage } from '@daily-routine/client/dependencies';
import type { WriteFault } from './commands';

/** One app process's access to the device's storage. */
export interface FaultyStorage extends KeyValueStorage {
  /** Lets `writeCount` writes succeed, then applies `fault` to the next one. */
  scheduleWriteFault(fault: WriteFault, writeCount: number): void;
  cancelWriteFault(): void;
  hasReadFault: boolean;
  /** Ends the process. Its code may still run, but none of its later writes is stored. */
  stopProcess(): void;
  isProcessStopped(): boolean;
}

/** @param failingReadIndex The zero-based index of the one read that throws, or null for none. */
export function createFaultyStorage(
  storage: KeyValueStorage,
  failingReadIndex: number | null,
  onFault: (fault: WriteFault | 'fail_read') => void,
): FaultyStorage {
  let upcomingWriteFaults: (WriteFault | null)[] = [];
  let readIndex = -1;
  let isStopped = false;

  function runRead<Value>(read: () => Value): Value {
    readIndex += 1;
    if (readIndex === failingReadIndex) {
      onFault('fail_read');
      throw new Error('Injected failure: fault=fail_read');
    }
    return read();
  }

  function runWrite(write: () => void): void {
    const fault = upcomingWriteFaults.shift();
    if (fault) {
      onFault(fault);
    }
    if (fault === 'fail_write') {
      throw new Error('Injected failure: fault=fail_write');
    }
    isStopped ||= fault === 'stop_before_write';
    if (!isStopped) {
      write();
    }
  }

  return {
    getItem: (key) => runRead(() => storage.getItem(key)),
    listKeys: () => runRead(storage.listKeys),
    setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
    removeItem: (key) => runWrite(() => storage.removeItem(key)),
    scheduleWriteFault(fault, writeCount) {
      upcomingWriteFaults = [...Array<null>(writeCount).fill(null), fault];
    },
    cancelWriteFault() {
      upcomingWriteFaults = [];
    },
    hasReadFault: failingReadIndex !== null,
    stopProcess() {
      upcomingWriteFaults = [];
      isStopped = true;
    },
    isProcessStopped: () => isStopped,
  };
}
