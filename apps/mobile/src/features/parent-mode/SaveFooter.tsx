import type { MutationForm } from '@daily-routine/client/forms/use-mutation-form';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';

interface SaveFooterProps {
  label: string;
  form: Pick<MutationForm<object>, 'submitForm' | 'isSaving' | 'errorMessage'>;
}

/** A form's save button. A failure is shown right above it, where it cannot be scrolled out of view. */
export function SaveFooter({ label, form }: SaveFooterProps): ReactElement {
  return (
    <>
      {form.errorMessage !== null && <Banner tone="urgent" title={form.errorMessage} />}
      <Button label={label} isLoading={form.isSaving} onPress={form.submitForm} />
    </>
  );
}
