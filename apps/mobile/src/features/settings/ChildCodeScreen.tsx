import { useChildName } from '@daily-routine/client/household/hooks';
import { settingsMessages } from '@daily-routine/client/settings/messages';
import { useChildCode, type DisplayedCode } from '@daily-routine/client/settings/use-child-code';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/types';
import { InstructionList } from '../parent-mode/InstructionList';

const messages = settingsMessages.childCode;

function CodeCard({ codeText, expiryText }: DisplayedCode): ReactElement {
  return (
    <Card
      variant="hero"
      background={codeText === null ? 'surfaceMuted' : 'primaryContainer'}
      padding="xl"
      gap="xs"
    >
      <Text
        variant="display"
        align="center"
        color={codeText === null ? 'textMuted' : 'primary'}
        allowFontScaling={false}
        style={styles.code}
      >
        {codeText ?? '––– –––'}
      </Text>
      <Text variant="caption" align="center">
        {expiryText}
      </Text>
    </Card>
  );
}

export function ChildCodeScreen({ navigation }: ScreenProps<'ChildCode'>): ReactElement {
  const childName = useChildName();
  const { state, renewCode } = useChildCode();

  if (state.status === 'signed_in') {
    return (
      <StackScreen
        title={messages.label}
        footer={<Button label="Done" onPress={navigation.goBack} />}
      >
        <EmptyState
          picture="thumbs-up"
          title={messages.getSignedInTitle(childName)}
          message={messages.signedInDescription}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={messages.label}
      footer={
        state.status === 'ready' && (
          <Button
            variant={state.codeText === null ? 'primary' : 'tonal'}
            icon="arrow-clockwise"
            label={messages.renew}
            onPress={renewCode}
          />
        )
      }
    >
      {state.status === 'loading' && <LoadingState label="Making a code" />}
      {state.status === 'failed' && (
        <ErrorState title={messages.loadFailed} message={state.errorMessage} onRetry={renewCode} />
      )}
      {state.status === 'ready' && (
        <>
          <CodeCard {...state} />
          <InstructionList items={state.instructions} />
        </>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 48, lineHeight: 64, letterSpacing: 2 } });
