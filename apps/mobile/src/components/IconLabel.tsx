import type { IconName, IconWeight } from '@daily-routine/design/icons';
import type { ReactElement } from 'react';
import { useAppTheme, type ColorName } from '../theme/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface IconLabelProps {
  icon: IconName;
  iconWeight?: IconWeight;
  label: string;
  color?: ColorName;
  isCentered?: boolean;
}

/** A caption after a small icon, for a status or a footnote. */
export function IconLabel({
  icon,
  iconWeight,
  label,
  color = 'textMuted',
  isCentered = false,
}: IconLabelProps): ReactElement {
  const { isLargeText } = useAppTheme();
  return (
    <Row
      gap={isLargeText ? 'sm' : 'xs'}
      justify={isCentered ? 'center' : 'flex-start'}
      style={{ flexShrink: 1 }}
    >
      <Icon name={icon} weight={iconWeight} size={isLargeText ? 24 : 16} color={color} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Row>
  );
}
