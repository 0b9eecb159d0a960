import { useHouseholdClient } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { Column } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { SectionHeader } from '../../components/SectionHeader';
import { TabScreen } from '../../components/TabScreen';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { UrgentAlertBanner } from '../alerts/UrgentAlertBanner';
import { ParentTabAction } from './ParentTabAction';
import { SignOutRow } from './SignOutRow';

const sections = [
  {
    title: 'Every day',
    links: [
      {
        route: 'Rewards',
        picture: 'wrapped-gift',
        title: 'Rewards',
        subtitle: 'What stars can be swapped for',
      },
      { route: 'Logs', picture: 'bar-chart', title: 'Logs', subtitle: 'Feelings, week by week' },
    ],
  },
  {
    title: 'Safety',
    links: [
      {
        route: 'Places',
        picture: 'house-with-garden',
        title: 'Places',
        subtitle: 'Home, and where to get alerts',
      },
      {
        route: 'Contacts',
        picture: 'telephone-receiver',
        title: 'Contacts',
        subtitle: 'Who can be called from Help',
      },
      {
        route: 'SupportPlan',
        picture: 'identification-card',
        title: 'Support plan',
        subtitle: 'The help card and calm plan',
      },
    ],
  },
] as const;

export function MoreScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { role } = useHouseholdClient();

  return (
    <TabScreen title="More" action={<ParentTabAction />}>
      <UrgentAlertBanner />
      {sections.map(({ title, links }) => (
        <Column key={title} gap="md">
          <SectionHeader title={title} />
          <ListGroup>
            {links.map(({ route, picture, ...texts }) => (
              <ListRow
                key={route}
                {...texts}
                hasChevron
                leading={<PictureTile picture={picture} size={44} />}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </ListGroup>
        </Column>
      ))}
      <SectionHeader title="Account" />
      <ListGroup>
        <ListRow
          hasChevron
          icon="key"
          title="PIN and card"
          onPress={() => navigation.navigate('Credentials')}
        />
        <ListRow
          hasChevron
          icon="gear"
          title="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
        <SignOutRow />
      </ListGroup>
      {role === 'child' && (
        <Text variant="caption" color="textMuted" align="center">
          Parent mode locks when you leave the app, or after 5 minutes without a tap.
        </Text>
      )}
    </TabScreen>
  );
}
