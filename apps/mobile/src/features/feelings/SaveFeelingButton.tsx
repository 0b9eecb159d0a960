import type { LogEntryForm } from '@daily-routine/client/feelings/use-log-entry-form';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';

export function SaveFeelingButton({ entryForm }: { entryForm: LogEntryForm }): ReactElement {
  const { control } = entryForm.form;
  const emotion = useWatch({ control, name: 'emotion' });
  const { errors } = useFormState({ control });
  // The invalid field may be scrolled out of view.
  const errorMessage = entryForm.errorMessage ?? errors.note?.message ?? errors.tags?.message;
  return (
    <>
      {errorMessage !== undefined && <Banner title={errorMessage} />}
      <Button
        icon="check"
        label="Save"
        isDisabled={emotion === null}
        onPress={entryForm.submitForm}
      />
    </>
  );
}
