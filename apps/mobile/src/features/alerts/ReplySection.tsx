import { useResponseDisabledReason } from '@daily-routine/client/alerts/use-acknowledgement';
import { useAlertReply } from '@daily-routine/client/alerts/use-alert-reply';
import { useChildName } from '@daily-routine/client/household/hooks';
import type { Alert, ReplyChoice } from '@daily-routine/domain/alerts/schemas';
import { type ReactElement, useState } from 'react';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { useDiscardPrompt } from '../../components/use-discard-prompt';
import { usePlatform } from '../../platform/platform-context';

export function ReplySection({ alert }: { alert: Alert }): ReactElement {
  const { toast } = usePlatform();
  const childName = useChildName();
  const [openSheet, setOpenSheet] = useState<'places' | 'own_words' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { presetOptions, placeOptions, form, sendReply, submitForm, isSending, errorMessage } =
    useAlertReply(alert, () => {
      closeSheet();
      toast.show(`Reply sent to ${childName}`);
    });
  const { discardPrompt } = useDiscardPrompt(form.formState.isDirty);
  const isDisabled = useResponseDisabledReason() !== null || isSending;

  function sendPlaceReply(choice: ReplyChoice): void {
    closeSheet();
    sendReply(choice);
  }

  const sendIcon = <Icon name="paper-plane-right" size={20} />;
  const sentBadge = <Badge label="Sent" background="primaryContainer" color="primary" />;
  const errorBanner = errorMessage !== null && (
    <Banner tone="urgent" title="Your reply was not sent" message={errorMessage} />
  );

  return (
    <>
      <SectionHeader title={isSending ? 'Sending your reply' : `Reply to ${childName}`} />
      {openSheet !== 'own_words' && errorBanner}
      <ListGroup>
        {presetOptions.map(({ choice, text, icon, isLatestReply }) => (
          <ListRow
            key={choice.kind}
            icon={icon}
            title={text}
            trailing={isLatestReply ? sentBadge : sendIcon}
            isDisabled={isDisabled}
            onPress={() => sendReply(choice)}
          />
        ))}
        {placeOptions.length > 0 && (
          <ListRow
            hasChevron
            icon="map-pin"
            title="Go to another place"
            isDisabled={isDisabled}
            onPress={() => setOpenSheet('places')}
          />
        )}
        <ListRow
          hasChevron
          icon="pencil-simple"
          title="Write your own reply"
          isDisabled={isDisabled}
          onPress={() => setOpenSheet('own_words')}
        />
      </ListGroup>

      <Sheet
        isOpen={openSheet === 'places'}
        title={`Where will you meet ${childName}?`}
        onClose={closeSheet}
      >
        <ListGroup>
          {placeOptions.map(({ choice, placeId, placeName, picture, isLatestReply }) => (
            <ListRow
              key={placeId}
              leading={<PictureTile picture={picture} />}
              title={placeName}
              trailing={isLatestReply ? sentBadge : sendIcon}
              onPress={() => sendPlaceReply(choice)}
            />
          ))}
        </ListGroup>
      </Sheet>
      <Sheet
        isOpen={openSheet === 'own_words'}
        title={`Reply to ${childName}`}
        footer={
          <Button
            icon="paper-plane-right"
            label="Send reply"
            isLoading={isSending}
            onPress={submitForm}
          />
        }
        onClose={closeSheet}
      >
        {errorBanner}
        <FormTextField
          autoFocus
          multiline
          control={form.control}
          name="text"
          label="Your reply"
          hint="Short, literal sentences are easiest to follow."
        />
      </Sheet>
      {discardPrompt}
    </>
  );
}
