import { formatCountdown } from '@daily-routine/client/format/dates';
import type { SignInMethod } from '@daily-routine/client/session/session';
import type { SignInForm } from '@daily-routine/client/session/use-sign-in-form';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/StackScreen';
import { CodeField } from './CodeField';
import { SignInHeading } from './SignInHeading';

interface CodeStepProps {
  method: SignInMethod;
  form: SignInForm;
}

function getInstruction(method: SignInMethod, email: string): { title: string; message: string } {
  if (method === 'parent_code') {
    return { title: 'Type the code', message: "It is the 6 numbers on your parent's screen." };
  }
  // The zero-width space lets a long address wrap before its @.
  const address = email.replace('@', '\u200B@');
  return {
    title: 'Check your email',
    message: `If ${address} has an account, we sent it a code with 6 numbers.`,
  };
}

function ResendButton({ form }: { form: SignInForm }): ReactElement {
  const isWaiting = form.secondsUntilResend > 0;
  return (
    <Button
      variant="text"
      size="small"
      label={
        isWaiting
          ? `Send a new code in ${formatCountdown(form.secondsUntilResend)}`
          : 'Send a new code'
      }
      isDisabled={isWaiting || form.isBusy}
      onPress={form.resendCode}
    />
  );
}

export function CodeStep({ method, form }: CodeStepProps): ReactElement {
  return (
    <StackScreen
      title="Sign in"
      onBack={form.returnToEmail}
      footer={<Button label="Sign in" isLoading={form.isBusy} onPress={form.submitCode} />}
    >
      <SignInHeading picture="key" {...getInstruction(method, form.email)}>
        <CodeField
          value={form.code}
          error={form.errorMessage ?? undefined}
          onChange={form.changeCode}
        />
      </SignInHeading>
      {method === 'email_code' && <ResendButton form={form} />}
      {form.isCodeResent && <Banner tone="info" icon="check-circle" title="We sent a new code." />}
    </StackScreen>
  );
}
