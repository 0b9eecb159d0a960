import { usePhoneStatus } from '@daily-routine/client/devices/use-phone-status';
import { formatLongDate } from '@daily-routine/client/format/dates';
import { useChildName, useHouseholdClient, useToday } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { TabScreen } from '../../components/TabScreen';
import { RecentAlertsSection } from '../alerts/RecentAlertsSection';
import { UrgentAlertBanner } from '../alerts/UrgentAlertBanner';
import { DeviceWarnings } from '../devices/DeviceWarnings';
import { PhoneStatusTile } from '../devices/PhoneStatusTile';
import { FeelingsTodaySection } from '../logs/FeelingsTodaySection';
import { ParentTabAction } from '../parent-mode/ParentTabAction';
import { SetupChecklist } from '../setup/SetupChecklist';
import { DayTasksSection } from './DayTasksSection';
import { SummaryTiles } from './SummaryTiles';
import { WaitingSection } from './WaitingSection';

export function DashboardScreen(): ReactElement {
  const isOwnPhone = useHouseholdClient().role === 'parent';
  const childName = useChildName();
  const today = useToday();
  const phoneStatus = usePhoneStatus();

  return (
    <TabScreen
      title={childName}
      subtitle={isOwnPhone ? phoneStatus.sentence : formatLongDate(today)}
      action={<ParentTabAction isNameHidden />}
    >
      <UrgentAlertBanner />
      <DeviceWarnings />
      <SetupChecklist />
      <SummaryTiles />
      <WaitingSection />
      <FeelingsTodaySection />
      <RecentAlertsSection />
      <DayTasksSection />
      {isOwnPhone && <PhoneStatusTile />}
    </TabScreen>
  );
}
