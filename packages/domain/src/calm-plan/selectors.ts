import { sortByKey } from '../common/arrays';
import type { HouseholdState } from '../household/state';
import type { CalmStrategy } from './schemas';

export function listCalmStrategies(state: HouseholdState): CalmStrategy[] {
  return sortByKey(state.calmStrategies, (strategy) => strategy.sortIndex);
}
