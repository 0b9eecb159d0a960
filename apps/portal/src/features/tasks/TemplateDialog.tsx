import { taskMessages } from '@daily-routine/client/tasks/messages';
import {
  useTemplateSelection,
  type TemplateItem,
} from '@daily-routine/client/tasks/use-template-selection';
import { Button, Checkbox, Stack, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Dialog } from '../../components/Dialog';
import { DialogFooter } from '../../components/DialogFooter';
import { PictureTile } from '../../components/PictureTile';
import { SubmitButton } from '../../components/SubmitButton';
import { createSuccessHandler } from '../../components/toasts';
import { TaskDialog } from './TaskDialog';
import classes from './TemplateDialog.module.css';

function TemplateOption({ item }: { item: TemplateItem }): ReactElement {
  const { template, description, isSelected, toggleSelected } = item;

  return (
    <label className={classes.template}>
      <PictureTile picture={template.icon} />
      <Stack component="span" gap={0} flex={1}>
        <Text span size="md" fw={500} lh={1.25}>
          {template.title}
        </Text>
        <Text span size="sm" c="dimmed">
          {description}
        </Text>
      </Stack>
      <Checkbox checked={isSelected} onChange={toggleSelected} />
    </label>
  );
}

export function TemplateDialog({ onClose }: { onClose: () => void }): ReactElement {
  const selection = useTemplateSelection(createSuccessHandler(onClose));
  const [isEditing, editor] = useDisclosure();
  const { singleTemplate } = selection;

  if (isEditing && singleTemplate) {
    return <TaskDialog source={{ kind: 'template', template: singleTemplate }} onClose={onClose} />;
  }
  return (
    <Dialog title="Add tasks from templates" size="xl" onClose={onClose}>
      <Stack gap="lg">
        <Text c="dimmed">{taskMessages.templatesDescription}</Text>
        {selection.groups.map(({ label, items }) => (
          <section key={label}>
            <Title order={3} mb="md">
              {label}
            </Title>
            <div className={classes.grid}>
              {items.map((item) => (
                <TemplateOption key={item.template.title} item={item} />
              ))}
            </div>
          </section>
        ))}
      </Stack>
      <DialogFooter errorMessage={selection.errorMessage}>
        {singleTemplate ? (
          <Button variant="default" onClick={editor.open}>
            {taskMessages.editTemplate}
          </Button>
        ) : (
          <Button variant="default" onClick={onClose}>
            Cancel
          </Button>
        )}
        <SubmitButton
          disabled={selection.selectedCount === 0}
          isSaving={selection.isPending}
          onClick={selection.addSelected}
        >
          {selection.submitLabel}
        </SubmitButton>
      </DialogFooter>
    </Dialog>
  );
}
