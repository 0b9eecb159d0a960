import type { HelpMessage } from '@daily-routine/domain/alerts/schemas';
import { helpMessageTexts } from '@daily-routine/domain/alerts/wording';
import type { ReactElement } from 'react';
import { IconLabel } from '../../components/IconLabel';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useHaptics } from '../../components/use-haptics';
import type { ScreenProps } from '../../navigation/types';
import { MessageCard } from './MessageCard';
import { useSendMessage } from './use-help-actions';
import { useParentsText } from './use-parents-text';

const messages: HelpMessage[] = ['come_get_me', 'too_much', 'cannot_talk', 'ok'];

export function SendMessageScreen({ navigation }: ScreenProps<'SendMessage'>): ReactElement {
  const sendMessage = useSendMessage();
  const playHaptic = useHaptics();
  const instruction = `Tap a message to send it to ${useParentsText()}.`;
  const spokenText = `${instruction} ${messages.map((message) => helpMessageTexts[message]).join('. ')}.`;

  function sendAndShowStatus(message: HelpMessage): void {
    sendMessage(message);
    playHaptic('success');
    navigation.replace('MessageStatus');
  }

  return (
    <StackScreen title="Send a message" action={<ReadAloudButton text={spokenText} />}>
      <Text color="textMuted" align="center">
        {instruction}
      </Text>
      {messages.map((message) => (
        <MessageCard key={message} message={message} onPress={() => sendAndShowStatus(message)} />
      ))}
      <IconLabel isCentered icon="map-pin" label="The first three also say where you are." />
    </StackScreen>
  );
}
