import { useSignedOutHelpState } from '@daily-routine/client/household/hooks';
import { useSessionState } from '@daily-routine/client/session/hooks';
import { sessionMessages } from '@daily-routine/client/session/messages';
import { useSignInForm } from '@daily-routine/client/session/use-sign-in-form';
import { spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useAppTheme } from '../../theme/theme';
import { CodeStep } from './CodeStep';
import { EmailField } from './EmailField';
import { WelcomeArtwork } from './WelcomeArtwork';

/** A child's phone keeps its contacts after a session, so there the notice also leads to Help. */
function SessionEndedNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const session = useSessionState();
  if (useSignedOutHelpState() !== null) {
    return (
      <Banner
        title={sessionMessages.sessionEnded}
        message="Reminders and location alerts are off. You can still call for help."
        action={{ label: 'Open Help', onPress: () => navigation.navigate('SignedOutHelp') }}
      />
    );
  }
  const hasEnded = session.status === 'signed_out' && session.hasEnded;
  return hasEnded ? <Banner title={sessionMessages.sessionEnded} /> : null;
}

export function SignInScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isLargeText } = useAppTheme();
  const form = useSignInForm('email_code');
  if (form.step === 'code') {
    return <CodeStep method="email_code" form={form} />;
  }

  const parentCodeButton = (
    <Button
      variant="text"
      size="small"
      label="I have a code from my parent"
      onPress={() => navigation.navigate('ParentCode')}
    />
  );
  const footer = (
    <>
      <Button label="Send me a code" isLoading={form.isBusy} onPress={form.submitEmail} />
      {!isLargeText && parentCodeButton}
    </>
  );
  return (
    <Screen footer={footer}>
      <Column style={{ paddingTop: spacing.sm }}>
        <SessionEndedNotice />
      </Column>
      <Column
        align="center"
        justify="center"
        gap="xxl"
        style={{ flexGrow: 1, paddingHorizontal: spacing.sm }}
      >
        {!isLargeText && <WelcomeArtwork />}
        <Column gap="sm">
          <Text role="heading" variant="display" align="center">
            Daily Routine
          </Text>
          <Text color="textMuted" align="center">
            Sign in with the email address from your invitation.
          </Text>
        </Column>
      </Column>
      <EmailField label="Email" form={form} />
      {isLargeText && parentCodeButton}
    </Screen>
  );
}
