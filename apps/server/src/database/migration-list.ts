import type { Migration } from 'kysely';
import * as accounts from './migrations/0001-accounts';
import * as sync from './migrations/0002-sync';
import * as tasks from './migrations/0003-tasks';
import * as rewards from './migrations/0004-rewards';
import * as feelings from './migrations/0005-feelings';
import * as places from './migrations/0006-places';
import * as alerts from './migrations/0007-alerts';
import * as photos from './migrations/0008-photos';
import * as devices from './migrations/0009-devices';

/** Imported statically, so that the bundle contains them. Never edit a released migration. */
export const migrations: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-sync': sync,
  '0003-tasks': tasks,
  '0004-rewards': rewards,
  '0005-feelings': feelings,
  '0006-places': places,
  '0007-alerts': alerts,
  '0008-photos': photos,
  '0009-devices': devices,
};
