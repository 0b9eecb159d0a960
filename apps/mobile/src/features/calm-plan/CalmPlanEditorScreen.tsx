import { calmPlanMessages } from '@daily-routine/client/calm-plan/messages';
import {
  useCalmPlanEditor,
  type CalmPlanEditor,
} from '@daily-routine/client/calm-plan/use-calm-plan-editor';
import { useChildName } from '@daily-routine/client/household/hooks';
import { spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { SectionHeader } from '../../components/SectionHeader';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { usePlatform } from '../../platform/platform-context';
import { StrategyRow } from './StrategyRow';

function StrategyList({
  editor: { strategies, moveStrategy },
}: {
  editor: CalmPlanEditor;
}): ReactElement {
  if (strategies.length === 0) {
    return (
      <Card>
        <EmptyState
          size="section"
          picture="teddy-bear"
          title={calmPlanMessages.emptyTitle}
          message={calmPlanMessages.emptyHint}
        />
      </Card>
    );
  }
  return (
    <ListGroup>
      {strategies.map((strategy, index) => (
        <StrategyRow
          key={strategy.id}
          strategy={strategy}
          isFirst={index === 0}
          isLast={index === strategies.length - 1}
          onMove={(offset) => moveStrategy(strategy.id, index + offset)}
        />
      ))}
    </ListGroup>
  );
}

function SuggestionList({ editor }: { editor: CalmPlanEditor }): ReactElement {
  if (editor.isFull) {
    return <Banner tone="neutral" title={calmPlanMessages.limitReached} />;
  }
  return (
    <>
      <SectionHeader icon="lightbulb" title="Suggestions" />
      <ListGroup>
        {editor.suggestions.map((suggestion) => (
          <ListRow
            key={suggestion.title}
            leading={<PictureTile picture={suggestion.icon} size={40} />}
            title={suggestion.title}
            trailing={<Icon name="plus-circle" size={28} color="primary" />}
            accessibilityLabel={`Add ${suggestion.title}`}
            onPress={() => editor.addSuggestion(suggestion)}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function CalmPlanEditorScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { toast } = usePlatform();
  const childName = useChildName();
  const editor = useCalmPlanEditor((message) => toast.show(message, 'error'));

  const footer = (
    <Button
      icon="plus"
      label="Write your own"
      isDisabled={editor.isFull}
      onPress={() => navigation.navigate('CalmStrategyEditor', {})}
    />
  );
  return (
    <StackScreen title="Calm plan" footer={footer}>
      <Text variant="caption" color="textMuted" style={{ paddingHorizontal: spacing.xs }}>
        {calmPlanMessages.getDescription(childName)}
      </Text>
      <StrategyList editor={editor} />
      <SuggestionList editor={editor} />
    </StackScreen>
  );
}
