import type { IconName } from '@daily-routine/design/icons';
import { Group, Stack, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { Icon } from './Icon';

interface GuideListProps {
  title: string;
  items: { icon: IconName; text: string }[];
}

export function GuideList({ title, items }: GuideListProps): ReactElement {
  return (
    <Stack bg="var(--color-background)" p="lg" mt="sm" bdrs="md">
      <Title order={3} size="h4">
        {title}
      </Title>
      {items.map(({ icon, text }) => (
        <Group key={text} wrap="nowrap" align="flex-start">
          <Icon name={icon} size={22} color="var(--color-primary)" />
          <Text c="dimmed" miw={0}>
            {text}
          </Text>
        </Group>
      ))}
    </Stack>
  );
}
