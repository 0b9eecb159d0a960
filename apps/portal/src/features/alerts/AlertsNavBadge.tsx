import { useUnseenAlertCount } from '@daily-routine/client/alerts/use-alert-summaries';
import { Badge, VisuallyHidden } from '@mantine/core';
import type { ReactElement } from 'react';

const MAX_SHOWN_COUNT = 9;

export function AlertsNavBadge(): ReactElement | null {
  const count = useUnseenAlertCount();
  if (count === 0) {
    return null;
  }
  return (
    <Badge component="span" variant="filled" px="sm" miw={26}>
      {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      <VisuallyHidden> not seen</VisuallyHidden>
    </Badge>
  );
}
