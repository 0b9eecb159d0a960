import { tagCategoryLabels } from '@daily-routine/client/feelings/messages';
import { useCustomTagForm } from '@daily-routine/client/feelings/use-custom-tag-form';
import { tagCategories } from '@daily-routine/domain/feelings/schemas';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { RadioList } from '../../components/RadioList';
import { StackScreen } from '../../components/StackScreen';
import { useDiscardPrompt } from '../../components/use-discard-prompt';
import { usePlatform } from '../../platform/platform-context';
import { SaveFooter } from '../parent-mode/SaveFooter';

const categoryOptions = tagCategories.map((value) => ({ value, label: tagCategoryLabels[value] }));

export function NewCustomTagScreen(): ReactElement {
  const { toast } = usePlatform();
  const { form, isDirty, ...submission } = useCustomTagForm(() => {
    toast.show('Tag added');
    leaveScreen();
  });
  const { discardPrompt, leaveScreen } = useDiscardPrompt(isDirty);
  const { field: category } = useController({ control: form.control, name: 'category' });

  return (
    <StackScreen title="New tag" footer={<SaveFooter label="Add tag" form={submission} />}>
      <FormTextField
        autoFocus
        control={form.control}
        name="label"
        label="Tag"
        returnKeyType="done"
      />
      <Field label="Group">
        <RadioList
          label="Group"
          options={categoryOptions}
          value={category.value}
          onChange={category.onChange}
        />
      </Field>
      {discardPrompt}
    </StackScreen>
  );
}
