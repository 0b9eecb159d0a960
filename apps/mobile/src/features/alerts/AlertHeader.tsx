import type { AlertDetails } from '@daily-routine/client/alerts/use-alert-details';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { PictureTile } from '../../components/PictureTile';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import { type ColorName, useAppTheme } from '../../theme/theme';

const backgrounds: Record<AlertDetails['tone'], ColorName> = {
  urgent: 'urgentContainer',
  practice: 'starContainer',
  safe: 'primaryContainer',
  neutral: 'surface',
};

function AlertSymbol({ tone, picture }: Pick<AlertDetails, 'tone' | 'picture'>): ReactElement {
  if (tone === 'neutral') {
    return <PictureTile picture={picture} />;
  }
  if (tone === 'safe') {
    return <Icon name="check-circle" weight="fill" size={48} color="primary" />;
  }
  return (
    <Icon
      name="lifebuoy"
      weight="fill"
      size={48}
      color={tone === 'urgent' ? 'urgent' : 'onStarContainer'}
    />
  );
}

export function AlertHeader({ details }: { details: AlertDetails }): ReactElement {
  const { isLargeText } = useAppTheme();
  const { title, subtitle, tone, picture } = details;
  useAnnouncement(title);
  return (
    <Card background={backgrounds[tone]}>
      <Row gap="md">
        {!isLargeText && <AlertSymbol tone={tone} picture={picture} />}
        <Column flex={1}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
