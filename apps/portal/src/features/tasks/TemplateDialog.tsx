import { formatCount } from '@daily-routine/client/format/text';
import { taskTemplateGroups, type TaskTemplate } from '@daily-routine/client/tasks/task-templates';
import { Stack, Text, Title, UnstyledButton } from '@mantine/core';
import type { ReactElement } from 'react';
import { Dialog } from '../../components/Dialog';
import { PictureTile } from '../../components/PictureTile';
import classes from './TemplateDialog.module.css';

interface TemplateDialogProps {
  onSelect: (template: TaskTemplate) => void;
  onClose: () => void;
}

export function TemplateDialog({ onSelect, onClose }: TemplateDialogProps): ReactElement {
  return (
    <Dialog title="Choose a template" size="xl" onClose={onClose}>
      <Stack gap="xl">
        <Text c="dimmed">
          You can change the time, the steps and everything else before you save.
        </Text>
        {taskTemplateGroups.map(({ label, templates }) => (
          <section key={label}>
            <Title order={3} mb="md">
              {label}
            </Title>
            <div className={classes.grid}>
              {templates.map((template) => (
                <UnstyledButton
                  key={template.title}
                  className={classes.template}
                  onClick={() => onSelect(template)}
                >
                  <PictureTile picture={template.icon} size={52} />
                  <Stack component="span" gap={0}>
                    <Text span size="md" fw={500} lh={1.25}>
                      {template.title}
                    </Text>
                    <Text span size="sm" c="dimmed">
                      {formatCount(template.steps.length, 'step')}
                    </Text>
                  </Stack>
                </UnstyledButton>
              ))}
            </div>
          </section>
        ))}
      </Stack>
    </Dialog>
  );
}
