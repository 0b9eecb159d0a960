import type { SignInForm } from '@daily-routine/client/session/use-sign-in-form';
import type { ReactElement } from 'react';
import { TextField } from '../../components/TextField';

interface EmailFieldProps {
  label: string;
  form: SignInForm;
}

export function EmailField({ label, form }: EmailFieldProps): ReactElement {
  return (
    <TextField
      testID="email-input"
      label={label}
      icon="envelope-simple"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      enterKeyHint="next"
      value={form.email}
      error={form.errorMessage ?? undefined}
      onChangeText={form.changeEmail}
      onSubmitEditing={form.submitEmail}
    />
  );
}
