import {
  useChildName,
  useHouseholdClient,
  useHouseholdState,
} from '@daily-routine/client/household/hooks';
import { formatTimeZone, settingsMessages } from '@daily-routine/client/settings/messages';
import { useChildPhoneText } from '@daily-routine/client/settings/use-child-phone-form';
import { useFamily } from '@daily-routine/client/settings/use-family';
import { useRestoreChecklist } from '@daily-routine/client/setup/use-setup-checklist';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { DevicesSection } from '../devices/DevicesSection';
import { NotificationPreferencesSection } from '../devices/NotificationPreferencesSection';
import { useToastFeedback } from '../parent-mode/use-toast-feedback';
import { getCountryName } from './region-options';

const OWN_SESSION_NOTE = 'Use the website, or the app on your own phone.';

function FamilySection(): ReactElement {
  const navigation = useAppNavigation();
  const { role } = useHouseholdClient();
  const family = useFamily();

  return (
    <>
      <SectionHeader title={settingsMessages.family.title} />
      <ListGroup>
        {family.map(({ member, description, canRename }) => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.displayName} size={44} />}
            title={member.displayName}
            subtitle={description}
            hasChevron={canRename}
            onPress={canRename ? () => navigation.navigate('NameEditor', { member }) : undefined}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textMuted" align="center">
        {role === 'parent'
          ? settingsMessages.family.description
          : `The PIN cannot change names. ${OWN_SESSION_NOTE}`}
      </Text>
    </>
  );
}

function ChildPhoneSection(): ReactElement {
  const navigation = useAppNavigation();
  const isOwnPhone = useHouseholdClient().role === 'parent';
  const childName = useChildName();
  const phoneText = useChildPhoneText();
  const { phoneNumber, childCode } = settingsMessages;

  return (
    <>
      <SectionHeader title={`${childName}'s phone`} />
      <ListGroup>
        <ListRow
          hasChevron
          icon="phone"
          title={phoneNumber.label}
          subtitle={phoneText ?? phoneNumber.emptyValue}
          onPress={() => navigation.navigate('ChildPhoneEditor')}
        />
        <ListRow
          hasChevron={isOwnPhone}
          icon={isOwnPhone ? 'sign-in' : 'lock-simple'}
          title={childCode.label}
          subtitle={
            isOwnPhone
              ? childCode.getDescription(childName)
              : `Not available with the PIN. ${OWN_SESSION_NOTE}`
          }
          onPress={isOwnPhone ? () => navigation.navigate('ChildCode') : undefined}
        />
      </ListGroup>
    </>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { countryCode, timeZone } = useHouseholdState().household;
  const restoreChecklist = useRestoreChecklist(useToastFeedback());
  const editRegion = (): void => navigation.navigate('RegionEditor');

  return (
    <StackScreen title="Settings">
      <FamilySection />
      <ChildPhoneSection />
      <SectionHeader title={settingsMessages.region.title} />
      <ListGroup>
        <ListRow
          hasChevron
          icon="globe"
          title="Country"
          subtitle={getCountryName(countryCode)}
          onPress={editRegion}
        />
        <ListRow
          hasChevron
          icon="clock"
          title="Time zone"
          subtitle={formatTimeZone(timeZone)}
          onPress={editRegion}
        />
      </ListGroup>
      <NotificationPreferencesSection />
      <DevicesSection />
      <SectionHeader title="Other" />
      <ListGroup>
        {restoreChecklist && (
          <ListRow
            icon="list-checks"
            title={settingsMessages.checklist.label}
            subtitle={settingsMessages.checklist.description}
            onPress={restoreChecklist}
          />
        )}
        <ListRow
          icon="download-simple"
          title="Download all data"
          subtitle="This is on the website, under Settings."
        />
      </ListGroup>
    </StackScreen>
  );
}
