import { alertsScreens, type AlertsParamList } from '../features/alerts/routes';
import { calmPlanParentScreens, type CalmPlanParentParamList } from '../features/calm-plan/routes';
import { contactsScreens, type ContactsParamList } from '../features/contacts/routes';
import { credentialsScreens, type CredentialsParamList } from '../features/credentials/routes';
import { dashboardScreens, type DashboardParamList } from '../features/dashboard/routes';
import { daysOffScreens, type DaysOffParamList } from '../features/days-off/routes';
import { logsScreens, type LogsParamList } from '../features/logs/routes';
import { placesScreens, type PlacesParamList } from '../features/places/routes';
import { rewardsScreens, type RewardsParamList } from '../features/rewards/routes';
import { settingsScreens, type SettingsParamList } from '../features/settings/routes';
import { supportPlanScreens, type SupportPlanParamList } from '../features/support-plan/routes';
import { tasksScreens, type TasksParamList } from '../features/tasks/routes';
import type { ScreenMap } from './types';

export type ParentParamList = AlertsParamList &
  CalmPlanParentParamList &
  ContactsParamList &
  CredentialsParamList &
  DashboardParamList &
  DaysOffParamList &
  LogsParamList &
  PlacesParamList &
  RewardsParamList &
  SettingsParamList &
  SupportPlanParamList &
  TasksParamList;

export const parentScreens: ScreenMap<ParentParamList> = {
  ...alertsScreens,
  ...calmPlanParentScreens,
  ...contactsScreens,
  ...credentialsScreens,
  ...dashboardScreens,
  ...daysOffScreens,
  ...logsScreens,
  ...placesScreens,
  ...rewardsScreens,
  ...settingsScreens,
  ...supportPlanScreens,
  ...tasksScreens,
};
