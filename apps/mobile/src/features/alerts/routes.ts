import type { ScreenMap } from '../../navigation/types';
import { AlertScreen } from './AlertScreen';

export type AlertsParamList = {
  Alert: { alertId: string };
};

export const alertsScreens: ScreenMap<AlertsParamList> = {
  Alert: AlertScreen,
};
