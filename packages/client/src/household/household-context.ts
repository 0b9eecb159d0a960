import type { Account } from '@daily-routine/domain/accounts/schemas';
import type { ApiClient } from '../api/api-client';
import type { ClientDependencies } from '../dependencies';
import type { JsonStorage } from '../storage/json-storage';
import type { CorrectedClock } from '../time/corrected-clock';

export interface ClientServices {
  dependencies: ClientDependencies;
  /** Adds the session's access token to every request. */
  api: ApiClient;
  clock: CorrectedClock;
  storage: JsonStorage;
}

/** What the parts of one `HouseholdClient` share. */
export interface HouseholdContext extends ClientServices, Pick<Account, 'userId' | 'role'> {
  householdId: string;
  /** The prefix of this user's storage keys for this household. */
  keyPrefix: string;
}
