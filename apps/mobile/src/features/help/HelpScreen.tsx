import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, EqualColumns, Row } from '../../components/Layout';
import { TabScreen } from '../../components/TabScreen';
import { Text } from '../../components/Text';
import { useScrollToTopOnChange } from '../../components/use-scroll-to-top-on-change';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useAppTheme } from '../../theme/theme';
import { ContactList } from './calls/ContactList';
import { EmergencyCallButton } from './calls/EmergencyCallButton';
import { GetMeHomeButton } from './GetMeHomeButton';
import { LocationStatusNote } from './location/LocationStatusNote';
import { OpenAlertBanner } from './OpenAlertBanner';

const tiles = [
  { route: 'SendMessage', label: 'Send a message', icon: 'chat-circle-text', background: 'blue' },
  {
    route: 'HelpCard',
    label: 'Show my help card',
    icon: 'identification-card',
    background: 'yellow',
  },
  { route: 'CalmPlan', label: 'My calm plan', icon: 'wind', background: 'green' },
] as const;

export function HelpScreen(): ReactElement {
  const navigation = useAppNavigation();
  const state = useHouseholdState();
  const { isLargeText } = useAppTheme();
  const TileLayout = isLargeText ? Row : Column;

  // Get me home is at the top, and must be in view each time that this tab opens.
  const scrollRef = useScrollToTopOnChange(useIsFocused());
  const settingsProps = {
    icon: 'gear',
    label: 'Settings',
    onPress: () => navigation.navigate('ChildSettings'),
  } as const;
  const settingsButton = isLargeText ? (
    <IconButton {...settingsProps} />
  ) : (
    <Button variant="surface" size="small" {...settingsProps} />
  );

  return (
    <TabScreen title="Help" action={settingsButton} scrollRef={scrollRef}>
      <GetMeHomeButton />
      <OpenAlertBanner />
      <ContactList state={state} />
      <EqualColumns gap="sm">
        {tiles.map(({ route, label, icon, background }) => (
          <Card
            key={route}
            background={background}
            padding="md"
            aria-label={label}
            style={{ flexGrow: 1 }}
            onPress={() => navigation.navigate(route)}
          >
            <TileLayout gap="sm">
              <Icon name={icon} size={28} />
              <Text weight={500}>{label}</Text>
            </TileLayout>
          </Card>
        ))}
      </EqualColumns>
      <EmergencyCallButton countryCode={state.household.countryCode} />
      <Column>
        <LocationStatusNote />
        <Button
          variant="text"
          size="small"
          icon="play-circle"
          label="Practise asking for help"
          onPress={() => navigation.navigate('Practice')}
        />
      </Column>
    </TabScreen>
  );
}
