import type { IconName } from '@daily-routine/design/icons';
import { spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { useAppTheme, type ColorName } from '../theme/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

const toneStyles = {
  warning: { background: 'starContainer', color: 'onStarContainer', icon: 'warning-circle' },
  info: { background: 'primaryContainer', color: 'primary', icon: 'info' },
  neutral: { background: 'surfaceMuted', color: 'textMuted', icon: 'info' },
  urgent: { background: 'urgentContainer', color: 'urgent', icon: 'warning-circle' },
} satisfies Record<string, { background: ColorName; color: ColorName; icon: IconName }>;

interface BannerProps {
  title: string;
  message?: string;
  tone?: keyof typeof toneStyles;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A status within a screen. Screen readers announce its `title`. */
export function Banner({
  title,
  message,
  tone = 'warning',
  icon,
  action,
}: BannerProps): ReactElement {
  const { isLargeText } = useAppTheme();
  const { background, color, icon: toneIcon } = toneStyles[tone];
  useAnnouncement(title);

  const button = action && <Button variant="surface" size="small" {...action} />;
  const isButtonBelow = isLargeText || message !== undefined;
  return (
    <Card background={background} style={{ paddingVertical: spacing.md }}>
      <Row gap="md">
        {!isLargeText && <Icon name={icon ?? toneIcon} color={color} />}
        <Column flex={1}>
          <Text color={color} weight={message === undefined ? 400 : 500}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" color={color}>
              {message}
            </Text>
          )}
        </Column>
        {!isButtonBelow && button}
      </Row>
      {isButtonBelow && button}
    </Card>
  );
}
