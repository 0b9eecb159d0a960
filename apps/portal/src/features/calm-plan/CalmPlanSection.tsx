import { calmPlanMessages } from '@daily-routine/client/calm-plan/messages';
import {
  useCalmPlanEditor,
  type CalmPlanEditor,
} from '@daily-routine/client/calm-plan/use-calm-plan-editor';
import { useChildName } from '@daily-routine/client/household/hooks';
import { Box, Button, Group, SimpleGrid, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { RowList } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { SectionCard } from '../../components/SectionCard';
import { showErrorToast } from '../../components/toasts';
import { StrategyDialog } from './StrategyDialog';
import { StrategyRow } from './StrategyRow';

function StrategyList({ editor }: { editor: CalmPlanEditor }): ReactElement {
  if (editor.strategies.length === 0) {
    return (
      <EmptyState
        isCompact
        picture="teddy-bear"
        title={calmPlanMessages.emptyTitle}
        description={calmPlanMessages.emptyHint}
      />
    );
  }
  return (
    <RowList>
      {editor.strategies.map((strategy, index) => (
        <StrategyRow
          key={strategy.id}
          strategy={strategy}
          isFirst={index === 0}
          isLast={index === editor.strategies.length - 1}
          onMove={(offset) => editor.moveStrategy(strategy.id, index + offset)}
        />
      ))}
    </RowList>
  );
}

function SuggestionPanel({ editor }: { editor: CalmPlanEditor }): ReactElement {
  return (
    <Box bg="var(--color-background)" bdrs="md" p="lg" mb="auto">
      <Text size="sm" c="dimmed">
        {editor.isFull ? calmPlanMessages.limitReached : 'Choose a suggestion to add it'}
      </Text>
      <Group gap={6} mt={editor.isFull ? 0 : 'md'}>
        {editor.suggestions.map((suggestion) => (
          <Button
            key={suggestion.title}
            variant="default"
            size="sm"
            fz="sm"
            fw={400}
            pl={4}
            pr={14}
            aria-label={`Add ${suggestion.title}`}
            leftSection={<PictureTile picture={suggestion.icon} shape="circle" size={32} />}
            onClick={() => editor.addSuggestion(suggestion)}
          >
            {suggestion.title}
          </Button>
        ))}
      </Group>
    </Box>
  );
}

export function CalmPlanSection(): ReactElement {
  const childName = useChildName();
  const editor = useCalmPlanEditor(showErrorToast);
  const [isAdding, addDialog] = useDisclosure();

  return (
    <SectionCard
      title="Calm plan"
      description={calmPlanMessages.getDescription(childName)}
      action={
        <Button
          variant="subtle"
          size="sm"
          disabled={editor.isFull}
          leftSection={<Icon name="plus" size={18} />}
          onClick={addDialog.open}
        >
          Write your own
        </Button>
      }
    >
      <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="xl">
        <StrategyList editor={editor} />
        <SuggestionPanel editor={editor} />
      </SimpleGrid>
      {isAdding && <StrategyDialog onClose={addDialog.close} />}
    </SectionCard>
  );
}
