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
      {method === 'email_code' ? (
        <SignInHeading
          picture="key"
          title="Check your email"
          message={`If ${form.email} has an account, we sent it a code with 6 numbers.`}
        />
      ) : (
        <SignInHeading
          picture="key"
          title="Type the code"
          message="It is the 6 numbers on your parent's screen."
        />
      )}
      <CodeField
        value={form.code}
        error={form.errorMessage ?? undefined}
        onChange={form.changeCode}
      />
      {method === 'email_code' && <ResendButton form={form} />}
      {form.isCodeResent && <Banner tone="info" icon="check-circle" title="We sent a new code." />}
    </StackScreen>
  );
}
