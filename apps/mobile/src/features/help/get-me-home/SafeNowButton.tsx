import { type ReactElement, useState } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { SpokenMessage } from '../SpokenMessage';
import { useHelpActions } from '../use-help-actions';
import { useParentsText } from '../use-parents-text';

/** Asks first, because a mistaken tap would call off the help. */
export function SafeNowButton(): ReactElement {
  const { markSafe } = useHelpActions();
  const parentsText = useParentsText();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="surface"
        icon="check"
        label="I'm safe now"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Are you safe now?"
        confirmIcon="check"
        confirmLabel="Yes, I am safe"
        cancelLabel="No, I still need help"
        onConfirm={markSafe}
        onCancel={() => setIsConfirming(false)}
      >
        <SpokenMessage
          picture="thumbs-up"
          text={`The app will tell ${parentsText} that you do not need help.`}
        />
      </ConfirmSheet>
    </>
  );
}
