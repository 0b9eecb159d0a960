import { listTasks } from '@daily-routine/domain/tasks/schedule';
import { useState } from 'react';
import { useClient } from '../client-context';
import { formatCount } from '../format/text';
import { useFormatters } from '../format/use-formatters';
import { useMutationAction, type MutationStatus } from '../forms/use-mutation-action';
import { useHouseholdState, useToday } from '../household/hooks';
import { getInitialFields } from './task-source';
import { taskTemplateGroups, type TaskTemplate } from './task-templates';

export interface TemplateItem {
  template: TaskTemplate;
  description: string;
  isSelected: boolean;
  toggleSelected(): void;
}

interface TemplateSelection extends MutationStatus {
  groups: { label: string; items: TemplateItem[] }[];
  selectedCount: number;
  /** Set while exactly one template is selected, which can then be edited before it is added. */
  singleTemplate: TaskTemplate | undefined;
  submitLabel: string;
  /** Stops at the first rejection. The templates that were not added stay selected. */
  addSelected(): Promise<void>;
}

/** Adds several tasks at once, each with its template's own time, days and steps. */
export function useTemplateSelection(onAdded: (message: string) => void): TemplateSelection {
  const { createUuid } = useClient().dependencies.cryptography;
  const { submitMutation, ...status } = useMutationAction();
  const { formatTime } = useFormatters();
  const taskTitles = listTasks(useHouseholdState()).map((task) => task.title);
  const today = useToday();
  // The id is fixed on selection, so that a retry after a lost response creates no second task.
  const [selections, setSelections] = useState<{ taskId: string; template: TaskTemplate }[]>([]);

  function deselectTemplate(template: TaskTemplate): void {
    setSelections((current) => current.filter((selection) => selection.template !== template));
  }

  function createItem(template: TaskTemplate): TemplateItem {
    const isSelected = selections.some((selection) => selection.template === template);
    return {
      template,
      isSelected,
      description: taskTitles.includes(template.title)
        ? 'Already added'
        : `${formatTime(template.dueTime)} · ${formatCount(template.steps.length, 'step')}`,
      toggleSelected: () =>
        isSelected
          ? deselectTemplate(template)
          : setSelections([...selections, { taskId: createUuid(), template }]),
    };
  }

  const countText = formatCount(selections.length, 'task');
  return {
    ...status,
    groups: taskTemplateGroups.map(({ label, templates }) => ({
      label,
      items: templates.map(createItem),
    })),
    selectedCount: selections.length,
    singleTemplate: selections.length === 1 ? selections[0]?.template : undefined,
    submitLabel: selections.length === 0 ? 'Choose tasks to add' : `Add ${countText}`,
    async addSelected() {
      for (const { taskId, template } of selections) {
        const fields = getInitialFields({ kind: 'template', template }, today, createUuid);
        const outcome = await submitMutation('createTask', { taskId, fields });
        if (outcome.status === 'rejected') {
          return;
        }
        deselectTemplate(template);
      }
      onAdded(`${countText} added`);
    },
  };
}
