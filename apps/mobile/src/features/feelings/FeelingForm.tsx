import { getIntensityLabel } from '@daily-routine/client/feelings/messages';
import type { LogEntryForm } from '@daily-routine/client/feelings/use-log-entry-form';
import { spacing } from '@daily-routine/design/tokens';
import { MAX_NOTE_LENGTH } from '@daily-routine/domain/feelings/schemas';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { EmotionPicker } from './EmotionPicker';
import { IntensitySlider } from './IntensitySlider';
import { TagPicker } from './TagPicker';

type FormProps = Pick<LogEntryForm['form'], 'control'>;

function IntensityField({ control }: FormProps): ReactElement {
  const { field } = useController({ control, name: 'intensity' });
  return (
    <Column gap="xs">
      <Row wrap gap="none" justify="space-between">
        <Text variant="heading">How strong is it?</Text>
        <Text variant="caption" color="textMuted">
          {field.value} · {getIntensityLabel(field.value)}
        </Text>
      </Row>
      <IntensitySlider value={field.value} onChange={field.onChange} />
    </Column>
  );
}

function TagAndNoteFields({ control }: FormProps): ReactElement {
  const tags = useController({ control, name: 'tags' });
  const note = useWatch({ control, name: 'note' });
  const [isWritingNote, setIsWritingNote] = useState(false);
  const isNoteVisible = isWritingNote || note !== '';

  return (
    <Column gap="sm">
      <Text variant="heading">What is happening?</Text>
      <Field isLabelHidden label="Tags" error={tags.fieldState.error?.message}>
        <TagPicker value={tags.field.value} onChange={tags.field.onChange}>
          {!isNoteVisible && (
            <Chip icon="pencil-simple" label="Add a note" onPress={() => setIsWritingNote(true)} />
          )}
        </TagPicker>
      </Field>
      {isNoteVisible && (
        <FormTextField
          multiline
          control={control}
          name="note"
          label="Note"
          hint={`${[...note].length} of ${MAX_NOTE_LENGTH} characters`}
          autoFocus={isWritingNote}
          onFocus={() => setIsWritingNote(true)}
        />
      )}
    </Column>
  );
}

/** The fields of an entry, for both a new one and an edit. */
export function FeelingForm({ control }: FormProps): ReactElement {
  const { field } = useController({ control, name: 'emotion' });
  return (
    <>
      <EmotionPicker value={field.value} onChange={field.onChange} />
      <Card gap="sm" style={{ paddingVertical: spacing.md }}>
        <IntensityField control={control} />
        <TagAndNoteFields control={control} />
      </Card>
    </>
  );
}
