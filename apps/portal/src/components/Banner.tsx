import type { IconName } from '@daily-routine/design/icons';
import { Box, Group, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from './Icon';

const toneStyles = {
  info: {
    icon: 'info',
    background: 'var(--color-primary-container)',
    color: 'var(--color-primary)',
  },
  warning: {
    icon: 'warning',
    background: 'var(--color-star-container)',
    color: 'var(--color-on-star-container)',
  },
  urgent: {
    icon: 'warning-circle',
    background: 'var(--color-urgent-container)',
    color: 'var(--color-urgent)',
  },
} as const;

interface BannerProps {
  /** Screen readers announce `urgent` at once. Use it for emergencies and failures. */
  tone?: keyof typeof toneStyles;
  icon?: IconName;
  title: ReactNode;
  /** Typically `<Button variant="white" size="sm">`. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Banner({
  tone = 'info',
  icon,
  title,
  action,
  children,
}: BannerProps): ReactElement {
  const style = toneStyles[tone];

  return (
    <Group
      role={tone === 'urgent' ? 'alert' : 'status'}
      bg={style.background}
      c={style.color}
      px="xl"
      py={14}
      bdrs="lg"
      justify="flex-end"
    >
      <Group flex="1 1 14rem" wrap="nowrap" miw={0}>
        <Icon name={icon ?? style.icon} size={24} />
        <Box miw={0}>
          <Text component="div" fw={500}>
            {title}
          </Text>
          {children && (
            <Text component="div" size="sm" c="var(--color-text)">
              {children}
            </Text>
          )}
        </Box>
      </Group>
      {action}
    </Group>
  );
}
