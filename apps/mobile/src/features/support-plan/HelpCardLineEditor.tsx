import { helpCardMessages } from '@daily-routine/client/help-card/messages';
import type { HelpCardForm } from '@daily-routine/client/help-card/use-help-card-form';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ActionSheet } from '../../components/ActionSheet';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { PictureField } from '../../components/PictureField';
import { useAppTheme } from '../../theme/theme';

interface HelpCardLineEditorProps {
  cardForm: HelpCardForm;
  index: number;
}

export function HelpCardLineEditor({ cardForm, index }: HelpCardLineEditorProps): ReactElement {
  const { isLargeText } = useAppTheme();
  const { form, lineKeys, moveLine, removeLine } = cardForm;
  const { field: icon } = useController({ control: form.control, name: `lines.${index}.icon` });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = helpCardMessages.getLineLabel(index);
  const textField = (
    <FormTextField
      multiline
      isCompact
      isLabelHidden
      control={form.control}
      name={`lines.${index}.text`}
      label={label}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
    />
  );

  return (
    <Column gap="sm">
      <Row align="flex-start" justify="space-between">
        <PictureField
          size={50}
          label={`Picture for ${label}`}
          value={icon.value}
          onChange={icon.onChange}
        />
        {!isLargeText && <Column flex={1}>{textField}</Column>}
        <IconButton
          icon="dots-three"
          label={`Options for ${label}`}
          onPress={() => setIsMenuOpen(true)}
        />
      </Row>
      {isLargeText && textField}
      <ActionSheet
        isOpen={isMenuOpen}
        title={label}
        actions={[
          {
            label: 'Move up',
            icon: 'arrow-up',
            isDisabled: index === 0,
            onPress: () => moveLine(index, index - 1),
          },
          {
            label: 'Move down',
            icon: 'arrow-down',
            isDisabled: index === lineKeys.length - 1,
            onPress: () => moveLine(index, index + 1),
          },
          { label: 'Remove', icon: 'trash', isDestructive: true, onPress: () => removeLine(index) },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </Column>
  );
}
