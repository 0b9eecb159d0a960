import { tagCategoryLabels } from '@daily-routine/client/feelings/messages';
import { customTagMessages } from '@daily-routine/client/feelings/parent-messages';
import { useChildName, useHouseholdState } from '@daily-routine/client/household/hooks';
import {
  MAX_CUSTOM_TAG_COUNT,
  tagCategories,
  type CustomTag,
  type TagCategory,
} from '@daily-routine/domain/feelings/schemas';
import { builtInTags, listCustomTags } from '@daily-routine/domain/feelings/tags';
import { Badge, Button, Group, SimpleGrid, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState, type ReactElement } from 'react';
import { DeleteDialog } from '../../components/DeleteDialog';
import { Icon } from '../../components/Icon';
import { SectionCard } from '../../components/SectionCard';
import { CustomTagDialog } from './CustomTagDialog';

interface CategoryTagsProps {
  category: TagCategory;
  onDelete: (tag: CustomTag) => void;
}

function CategoryTags({ category, onDelete }: CategoryTagsProps): ReactElement {
  const customTags = listCustomTags(useHouseholdState(), category);
  return (
    <div>
      <Title order={3} fz="sm" fw={500} mb="sm">
        {tagCategoryLabels[category]}
      </Title>
      <Group gap={6}>
        {customTags.map((tag) => (
          <Button
            key={tag.id}
            variant="light"
            size="compact-sm"
            h={32}
            px="md"
            aria-label={`Delete ${tag.label}`}
            rightSection={<Icon name="x" size={14} />}
            onClick={() => onDelete(tag)}
          >
            {tag.label}
          </Button>
        ))}
        {builtInTags[category].map((label) => (
          <Badge key={label} color="gray" h={32} fz="sm" fw={400}>
            {label}
          </Badge>
        ))}
      </Group>
    </div>
  );
}

function DeleteTagDialog({ tag, onClose }: { tag: CustomTag; onClose: () => void }): ReactElement {
  return (
    <DeleteDialog
      mutationName="deleteCustomTag"
      input={{ tagId: tag.id }}
      title={customTagMessages.getDeleteTitle(tag.label)}
      confirmLabel="Delete tag"
      successMessage="Tag deleted"
      onClose={onClose}
    >
      {customTagMessages.deleteHint}
    </DeleteDialog>
  );
}

export function CustomTagsSection(): ReactElement {
  const childName = useChildName();
  const isFull = useHouseholdState().customTags.length >= MAX_CUSTOM_TAG_COUNT;
  const [isAdding, addDialog] = useDisclosure();
  const [tagToDelete, setTagToDelete] = useState<CustomTag | null>(null);

  return (
    <SectionCard
      title="Tags for feelings"
      description={customTagMessages.getDescription(childName)}
      action={
        <Button
          variant="subtle"
          size="sm"
          disabled={isFull}
          leftSection={<Icon name="plus" size={18} />}
          onClick={addDialog.open}
        >
          New tag
        </Button>
      }
    >
      <SimpleGrid cols={{ base: 1, sm: 3 }} spacing="xl">
        {tagCategories.map((category) => (
          <CategoryTags key={category} category={category} onDelete={setTagToDelete} />
        ))}
      </SimpleGrid>
      {isFull && (
        <Text size="sm" c="dimmed" mt="md">
          {customTagMessages.limitReached}
        </Text>
      )}
      {isAdding && <CustomTagDialog onClose={addDialog.close} />}
      {tagToDelete && <DeleteTagDialog tag={tagToDelete} onClose={() => setTagToDelete(null)} />}
    </SectionCard>
  );
}
