import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useSendMessage } from '../help/use-help-actions';

/** Sends a message alert, then opens the screen that shows whether it has arrived. */
export function TellParentButton({ variant }: { variant: 'tonal' | 'surface' }): ReactElement {
  const navigation = useAppNavigation();
  const sendMessage = useSendMessage();

  function tellParent(): void {
    sendMessage('difficult_feeling');
    navigation.navigate('MessageStatus');
  }

  return (
    <Button variant={variant} icon="chat-circle-text" label="Tell a parent" onPress={tellParent} />
  );
}
