import { useSignInForm } from '@daily-routine/client/session/use-sign-in-form';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/StackScreen';
import { CodeStep } from './CodeStep';
import { EmailField } from './EmailField';
import { SignInHeading } from './SignInHeading';

/** Signs in a child who has no email, with a code that a parent displays. */
export function ParentCodeScreen(): ReactElement {
  const form = useSignInForm('parent_code');
  if (form.step === 'code') {
    return <CodeStep method="parent_code" form={form} />;
  }
  return (
    <StackScreen
      title="Sign in"
      footer={<Button icon="arrow-right" label="Next" onPress={form.submitEmail} />}
    >
      <SignInHeading
        picture="waving-hand"
        title="Who gave you the code?"
        message="Type their email address. They can type it for you."
      >
        <EmailField label="Your parent's email" form={form} />
      </SignInHeading>
    </StackScreen>
  );
}
