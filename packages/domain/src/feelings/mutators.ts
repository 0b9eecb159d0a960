import { logEntryMutators } from './log-entry-mutators';
import { tagMutators } from './tag-mutators';

export const feelingMutators = { ...logEntryMutators, ...tagMutators };
