import { Box, Button, Group, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import { Icon } from './Icon';
import { usePageTitle } from './use-page-title';

interface PageHeaderProps {
  /** The page's `h1` and the document title. */
  title: string;
  subtitle?: ReactNode;
  /** At most one filled button, placed last. */
  actions?: ReactNode;
  backLink?: { to: string; label: string };
}

export function PageHeader({ title, subtitle, actions, backLink }: PageHeaderProps): ReactElement {
  usePageTitle(title);

  return (
    <Box component="header" px="xs">
      {backLink && (
        <Button
          component={Link}
          to={backLink.to}
          variant="subtle"
          size="sm"
          ml={-14}
          leftSection={<Icon name="arrow-left" size={18} />}
        >
          {backLink.label}
        </Button>
      )}
      <Group justify="space-between" gap="lg">
        <Box flex="auto" miw={0}>
          <Title order={1}>{title}</Title>
          {subtitle && (
            <Text component="div" c="dimmed">
              {subtitle}
            </Text>
          )}
        </Box>
        {actions && <Group gap="sm">{actions}</Group>}
      </Group>
    </Box>
  );
}
