import { rewardMessages } from '@daily-routine/client/rewards/messages';
import { useRewardForm } from '@daily-routine/client/rewards/use-reward-form';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField } from '../../components/FormTextField';
import { PictureFieldRow } from '../../components/PictureFieldRow';
import { StackScreen } from '../../components/StackScreen';
import { useDiscardPrompt } from '../../components/use-discard-prompt';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/platform-context';
import { SaveFooter } from '../parent-mode/SaveFooter';
import { DeleteRewardButton } from './DeleteRewardButton';

export function RewardEditorScreen({ route }: ScreenProps<'RewardEditor'>): ReactElement {
  const { toast } = usePlatform();
  const draft = route.params?.draft;
  const editor = useRewardForm(draft, () => {
    toast.show(rewardMessages.saved);
    leaveScreen();
  });
  const { control, setFocus } = editor.form;
  const { discardPrompt, leaveScreen } = useDiscardPrompt(editor.isDirty);
  const { field: icon } = useController({ control, name: 'icon' });

  return (
    <StackScreen
      title={editor.title}
      action={
        draft?.id !== undefined && (
          <DeleteRewardButton rewardId={draft.id} title={draft.title} onDeleted={leaveScreen} />
        )
      }
      footer={<SaveFooter label={rewardMessages.form.save} form={editor} />}
    >
      <PictureFieldRow value={icon.value} onChange={icon.onChange}>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={editor.changeTitle}
          onSubmitEditing={() => setFocus('cost')}
        />
      </PictureFieldRow>
      <FormTextField
        control={control}
        name="cost"
        icon="star"
        label={rewardMessages.form.cost}
        hint={editor.costHint}
        inputMode="numeric"
        selectTextOnFocus
      />
      {discardPrompt}
    </StackScreen>
  );
}
