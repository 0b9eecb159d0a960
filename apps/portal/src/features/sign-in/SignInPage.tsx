import { sessionMessages } from '@daily-routine/client/session/messages';
import { useSignInForm } from '@daily-routine/client/session/use-sign-in-form';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Logo } from '../../components/Logo';
import { usePageTitle } from '../../components/use-page-title';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { RoutineIllustration } from './RoutineIllustration';
import classes from './SignInPage.module.css';

export function SignInPage({ hasSessionEnded }: { hasSessionEnded: boolean }): ReactElement {
  const form = useSignInForm();
  usePageTitle('Sign in');

  return (
    <div className={classes.page}>
      <main className={classes.main}>
        <Logo />
        {hasSessionEnded && form.step === 'email' && (
          <Banner title={sessionMessages.sessionEnded} />
        )}
        {form.step === 'email' ? <EmailStep form={form} /> : <CodeStep form={form} />}
      </main>
      <RoutineIllustration />
    </div>
  );
}
