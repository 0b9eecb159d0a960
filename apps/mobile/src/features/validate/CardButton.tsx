import type { ParentKey } from '@daily-routine/domain/credentials/keys';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { failureMessages, ReaderCountdown, ReaderStatus } from '../credentials/ReaderStatus';
import { useCardCheck } from './use-card-check';

/** Starts the NFC reader, and shows its progress or failure in a sheet. */
export function CardButton({
  onRecognised,
}: {
  onRecognised: (parentKey: ParentKey) => void;
}): ReactElement {
  const { state, readCard, cancelRead } = useCardCheck(onRecognised);
  const footer = (
    <>
      {state.status === 'failed' && (
        <Button icon="arrow-clockwise" label="Try again" onPress={readCard} />
      )}
      <Button variant="surface" label="Cancel" onPress={cancelRead} />
    </>
  );
  return (
    <>
      <Button
        variant="tonal"
        icon="contactless-payment"
        label="Parent taps card"
        onPress={readCard}
      />
      <Sheet
        isOpen={state.status !== 'idle'}
        title="Parent taps card"
        footer={footer}
        onClose={cancelRead}
      >
        {state.status === 'reading' && <ReaderCountdown endsAt={state.endsAt} />}
        {state.status === 'failed' && <ReaderStatus {...failureMessages[state.failure]} />}
      </Sheet>
    </>
  );
}
