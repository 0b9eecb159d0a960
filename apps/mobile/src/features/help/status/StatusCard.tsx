import { useFormatters } from '@daily-routine/client/format/use-formatters';
import type { OwnAlert } from '@daily-routine/client/help/own-alerts';
import { useSyncStatus } from '@daily-routine/client/sync/hooks';
import type { ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { IconLabel } from '../../../components/IconLabel';
import { Column, Row } from '../../../components/Layout';
import { PictureTile } from '../../../components/PictureTile';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/use-announcement';
import { type ColorName, useAppTheme } from '../../../theme/theme';
import { AllRepliesButton } from './AllRepliesButton';
import { getSpokenHeadline, hasDeliveryFailed, type Headline, unsentTexts } from './headlines';
import { TextMessageButton } from './TextMessageButton';

const IMAGE_SIZE = 56;

function DeliveryLine({ alert, color }: { alert: OwnAlert; color: ColorName }): ReactElement {
  const { formatTimeOf } = useFormatters();
  const { isOffline } = useSyncStatus();
  const { request, deliveryStatus, sentAt, acknowledgedAt, acknowledgedByName } = alert;
  if (deliveryStatus !== 'sent') {
    const icon = deliveryStatus === 'queued' ? 'paper-plane-tilt' : 'cloud-slash';
    return <IconLabel icon={icon} color={color} label={unsentTexts[deliveryStatus]} />;
  }
  const tickProps = { icon: 'check-circle', iconWeight: 'fill', color } as const;
  if (request.safeAt !== null) {
    return <IconLabel {...tickProps} label="Sent" />;
  }
  return (
    <Row wrap gap="xs" style={{ columnGap: 16 }}>
      <IconLabel {...tickProps} label={`Sent ${formatTimeOf(sentAt ?? request.createdAt)}`} />
      {acknowledgedAt === null ? (
        <IconLabel icon="circle" color={color} label="Not seen yet" />
      ) : (
        <IconLabel
          {...tickProps}
          label={`Seen by ${acknowledgedByName} ${formatTimeOf(acknowledgedAt)}`}
        />
      )}
      {isOffline && (
        <IconLabel icon="cloud-slash" color={color} label="No internet. Replies cannot arrive." />
      )}
    </Row>
  );
}

/** The headline, and under it the true status of the alert. */
export function StatusCard({
  alert,
  headline,
}: {
  alert: OwnAlert;
  headline: Headline;
}): ReactElement {
  const { isLargeText } = useAppTheme();
  const { tone, image, title, message } = headline;
  useAnnouncement(getSpokenHeadline(headline, alert));

  const picture =
    'picture' in image ? (
      <PictureTile picture={image.picture} size={IMAGE_SIZE} background="surface" />
    ) : (
      <Avatar name={image.parentName} size={IMAGE_SIZE} background="surface" />
    );

  return (
    <Card background={tone === 'calm' ? 'primaryContainer' : 'starContainer'}>
      <Row gap="md">
        {!isLargeText && picture}
        <Column flex={1}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="heading" weight={400}>
              {message}
            </Text>
          )}
        </Column>
      </Row>
      <DeliveryLine alert={alert} color={tone === 'calm' ? 'primary' : 'onStarContainer'} />
      {hasDeliveryFailed(alert) && <TextMessageButton request={alert.request} />}
      {alert.request.safeAt === null && alert.replies.length > 1 && (
        <AllRepliesButton replies={alert.replies} />
      )}
    </Card>
  );
}
