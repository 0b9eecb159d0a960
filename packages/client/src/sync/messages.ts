import { getMutator } from '@daily-routine/domain/sync/parse-mutation';
import type { StorageFailure } from '../storage/json-storage';
import type { RejectedMutation } from './stored-schemas';

export const syncMessages = {
  offline: "Can't save right now. Check the internet connection, then try again.",
  storageFailures: {
    write_failed: 'This phone could not save. It may be full. Make some space, then try again.',
    unreadable:
      'Something saved on this phone could not be opened. Check that your latest changes are here.',
  } satisfies Record<StorageFailure, string>,
};

export function getRejectionTitle({ mutation }: RejectedMutation): string {
  return `${getMutator(mutation).label} did not work`;
}
