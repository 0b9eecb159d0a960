import { useEffect, useRef, useState, type ReactElement } from 'react';
import { usePlatform } from '../platform/platform-context';
import type { ColorName } from '../theme/theme';
import { IconButton } from './IconButton';

interface ReadAloudButtonProps {
  text: string;
  /** The accessible name, for a screen with several of these buttons. */
  label?: string;
  background?: ColorName;
}

/** Speaks `text`. The speech stops on a second press, when `text` changes and on unmount. */
export function ReadAloudButton({
  text,
  label = 'Read aloud',
  background,
}: ReadAloudButtonProps): ReactElement {
  const { speech } = usePlatform();
  const [isSpeaking, setIsSpeaking] = useState(false);
  // The cleanup reads a ref, so that it never stops speech that another button started.
  const ownsSpeech = useRef(false);

  useEffect(
    () => () => {
      if (ownsSpeech.current) {
        speech.stop();
      }
    },
    [speech, text],
  );

  async function speakText(): Promise<void> {
    ownsSpeech.current = true;
    setIsSpeaking(true);
    await speech.speak(text);
    ownsSpeech.current = false;
    setIsSpeaking(false);
  }

  if (isSpeaking) {
    return (
      <IconButton
        icon="stop"
        iconWeight="fill"
        label="Stop reading"
        color="onPrimary"
        background="primary"
        onPress={speech.stop}
      />
    );
  }
  return (
    <IconButton icon="speaker-high" label={label} background={background} onPress={speakText} />
  );
}
