import { helpCardMessages } from '@daily-routine/client/help-card/messages';
import { useHelpCardForm } from '@daily-routine/client/help-card/use-help-card-form';
import { useChildName } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { FormTextField } from '../../components/FormTextField';
import { SectionHeader } from '../../components/SectionHeader';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useDiscardPrompt } from '../../components/use-discard-prompt';
import { usePlatform } from '../../platform/platform-context';
import { SaveFooter } from '../parent-mode/SaveFooter';
import { AddLineButtons } from './AddLineButtons';
import { HelpCardLineEditor } from './HelpCardLineEditor';
import { HelpCardView } from './HelpCardView';

export function HelpCardEditorScreen(): ReactElement {
  const { toast } = usePlatform();
  const childName = useChildName();
  const cardForm = useHelpCardForm(() => {
    toast.show(helpCardMessages.saved);
    leaveScreen();
  });
  const { discardPrompt, leaveScreen } = useDiscardPrompt(cardForm.isDirty);

  return (
    <StackScreen
      title={helpCardMessages.title}
      footer={<SaveFooter label="Save card" form={cardForm} />}
    >
      <FormTextField
        multiline
        control={cardForm.form.control}
        name="headline"
        label={helpCardMessages.headline}
        hint={helpCardMessages.getHeadlineHint(childName)}
      />
      <SectionHeader title={helpCardMessages.lines} />
      {cardForm.lineKeys.map((key, index) => (
        <HelpCardLineEditor key={key} cardForm={cardForm} index={index} />
      ))}
      <AddLineButtons cardForm={cardForm} />
      <SectionHeader title={helpCardMessages.preview} />
      <HelpCardView card={cardForm.previewCard} />
      <Text variant="caption" color="textMuted" align="center">
        {cardForm.contactNote}
      </Text>
      {discardPrompt}
    </StackScreen>
  );
}
