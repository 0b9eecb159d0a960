import { helpCardMessages } from '@daily-routine/client/help-card/messages';
import type { HelpCardForm } from '@daily-routine/client/help-card/use-help-card-form';
import { Button, Group, Input, Stack, Text, Textarea, UnstyledButton } from '@mantine/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ActionMenu } from '../../components/ActionMenu';
import { Icon } from '../../components/Icon';
import { createDeleteAction, createMoveActions } from '../../components/menu-actions';
import { PicturePicker } from '../../components/PicturePicker';
import classes from './HelpCard.module.css';

interface HelpCardLinesProps {
  cardForm: HelpCardForm;
}

function LineRow({ cardForm, index }: HelpCardLinesProps & { index: number }): ReactElement {
  const { form, lineKeys, moveLine, removeLine } = cardForm;
  const { field: icon } = useController({ control: form.control, name: `lines.${index}.icon` });
  const text = useController({ control: form.control, name: `lines.${index}.text` });
  const label = helpCardMessages.getLineLabel(index);

  return (
    <Group gap="sm" align="flex-start" wrap="nowrap">
      <PicturePicker
        size={48}
        label={`Picture for ${label}`}
        value={icon.value}
        onChange={icon.onChange}
      />
      <Textarea
        {...text.field}
        autosize
        flex={1}
        aria-label={label}
        styles={{ input: { paddingBlock: 11 } }}
        error={text.fieldState.error?.message}
      />
      <ActionMenu
        label={`Options for ${label}`}
        actions={[
          ...createMoveActions({
            isFirst: index === 0,
            isLast: index === lineKeys.length - 1,
            onMove: (offset) => moveLine(index, index + offset),
          }),
          createDeleteAction(() => removeLine(index), 'Remove'),
        ]}
      />
    </Group>
  );
}

function SuggestedLines({ cardForm }: HelpCardLinesProps): ReactElement {
  return (
    <Input.Wrapper label={helpCardMessages.suggestions} labelElement="div">
      <Group gap={6}>
        {cardForm.suggestions.map((line) => (
          <UnstyledButton
            key={line.text}
            className={classes.suggestion}
            onClick={() => cardForm.addSuggestion(line)}
          >
            <Icon name="plus" size={16} color="var(--color-primary)" />
            {line.text}
          </UnstyledButton>
        ))}
      </Group>
    </Input.Wrapper>
  );
}

export function HelpCardLines({ cardForm }: HelpCardLinesProps): ReactElement {
  return (
    <>
      <Input.Wrapper label={helpCardMessages.lines} labelElement="div">
        <Stack gap="sm" mb="md">
          {cardForm.lineKeys.map((key, index) => (
            <LineRow key={key} cardForm={cardForm} index={index} />
          ))}
        </Stack>
        <Button
          variant="light"
          size="sm"
          leftSection={<Icon name="plus" />}
          disabled={cardForm.isFull}
          onClick={cardForm.addBlankLine}
        >
          {helpCardMessages.addLine}
        </Button>
      </Input.Wrapper>
      {cardForm.isFull ? (
        <Text role="status" size="sm" c="dimmed">
          {helpCardMessages.limitReached}
        </Text>
      ) : (
        <SuggestedLines cardForm={cardForm} />
      )}
    </>
  );
}
