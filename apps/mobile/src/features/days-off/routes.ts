import type { DayOff } from '@daily-routine/domain/days-off/schemas';
import type { ScreenMap } from '../../navigation/types';
import { DayOffEditorScreen } from './DayOffEditorScreen';

export type DaysOffParamList = {
  /** A null `dayOff` creates a range. */
  DayOffEditor: { dayOff: DayOff | null };
};

export const daysOffScreens: ScreenMap<DaysOffParamList> = {
  DayOffEditor: DayOffEditorScreen,
};
