import { useChildName } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { SectionHeader } from '../../components/SectionHeader';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/types';

const sections = [
  {
    route: 'HelpCardEditor',
    picture: 'identification-card',
    title: 'Help card',
    subtitle: 'Words to show a stranger',
  },
  {
    route: 'CalmPlanEditor',
    picture: 'person-in-lotus-position',
    title: 'Calm plan',
    subtitle: 'Things that help with big feelings',
  },
  {
    route: 'CustomTags',
    picture: 'memo',
    title: 'Your own tags',
    subtitle: 'Extra words for logging feelings',
  },
] as const;

export function SupportPlanScreen({ navigation }: ScreenProps<'SupportPlan'>): ReactElement {
  const childName = useChildName();

  return (
    <StackScreen title="Support plan">
      <SectionHeader title="What helps when things are difficult" />
      <ListGroup>
        {sections.map(({ route, picture, title, subtitle }) => (
          <ListRow
            key={route}
            hasChevron
            leading={<PictureTile picture={picture} />}
            title={title}
            subtitle={subtitle}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textMuted" align="center">
        These work best when you and {childName} choose them together, at a calm time.
      </Text>
    </StackScreen>
  );
}
