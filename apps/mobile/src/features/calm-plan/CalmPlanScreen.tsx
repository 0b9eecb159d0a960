import { formatList } from '@daily-routine/client/format/text';
import { useHouseholdState, useParentNames } from '@daily-routine/client/household/hooks';
import type { CalmStrategy } from '@daily-routine/domain/calm-plan/schemas';
import { listCalmStrategies } from '@daily-routine/domain/calm-plan/selectors';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { SectionHeader } from '../../components/SectionHeader';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { TellParentButton } from './TellParentButton';

function BreathingCard(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card variant="hero" background="primaryContainer" gap="lg">
      <Row gap="lg">
        <PictureTile picture="wind-face" size={80} background="surface" />
        <Column flex={1}>
          <Text role="heading" variant="title">
            Breathe slowly
          </Text>
          <Text variant="caption" color="textMuted">
            It takes 1 minute.
          </Text>
        </Column>
      </Row>
      <Button icon="wind" label="Open breathing" onPress={() => navigation.navigate('Breathing')} />
    </Card>
  );
}

function StrategyList({ strategies }: { strategies: CalmStrategy[] }): ReactElement {
  const parents = formatList(useParentNames(), 'or') || 'A parent';
  if (strategies.length === 0) {
    return (
      <Card>
        <EmptyState
          size="section"
          picture="teddy-bear"
          title="There is nothing here yet."
          message={`${parents} can add the things that help you feel calm.`}
        />
      </Card>
    );
  }
  return (
    <ListGroup>
      {strategies.map(({ id, icon, title }) => (
        <ListRow key={id} leading={<PictureTile picture={icon} size={56} />} title={title} />
      ))}
    </ListGroup>
  );
}

export function CalmPlanScreen(): ReactElement {
  const strategies = listCalmStrategies(useHouseholdState());
  const spokenText = ['Breathe slowly', ...strategies.map(({ title }) => title)].join('. ');
  return (
    <StackScreen
      title="My calm plan"
      action={<ReadAloudButton text={spokenText} />}
      footer={<TellParentButton variant="tonal" />}
    >
      <BreathingCard />
      <SectionHeader icon="heart" title="Things that help me" />
      <StrategyList strategies={strategies} />
    </StackScreen>
  );
}
