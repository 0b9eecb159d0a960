import { tagCategoryLabels } from '@daily-routine/client/feelings/messages';
import { useCustomTagForm } from '@daily-routine/client/feelings/use-custom-tag-form';
import { tagCategories } from '@daily-routine/domain/feelings/schemas';
import { Radio, Stack, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormDialog } from '../../components/FormDialog';
import { showSuccessToast } from '../../components/toasts';

export function CustomTagDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { form, submitForm, ...formStatus } = useCustomTagForm(() => {
    showSuccessToast('Tag added');
    onClose();
  });
  const label = useController({ control: form.control, name: 'label' });
  const category = useController({ control: form.control, name: 'category' });

  return (
    <FormDialog
      title="New tag"
      size="sm"
      submitLabel="Add tag"
      onSubmit={submitForm}
      onClose={onClose}
      {...formStatus}
    >
      <TextInput
        data-autofocus
        label="Tag"
        autoComplete="off"
        error={label.fieldState.error?.message}
        {...label.field}
      />
      <Radio.Group label="Group" {...category.field}>
        <Stack gap="md" mt="xs">
          {tagCategories.map((value) => (
            <Radio key={value} value={value} label={tagCategoryLabels[value]} />
          ))}
        </Stack>
      </Radio.Group>
    </FormDialog>
  );
}
