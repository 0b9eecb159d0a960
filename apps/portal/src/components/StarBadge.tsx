import { Badge, VisuallyHidden } from '@mantine/core';
import type { ReactElement } from 'react';
import { Icon } from './Icon';

interface StarBadgeProps {
  count: number;
  /** Shows `count` as a change: +3 or −8. */
  isSigned?: boolean;
}

export function StarBadge({ count, isSigned = false }: StarBadgeProps): ReactElement {
  const sign = count < 0 ? '−' : '+';
  const magnitude = Math.abs(count);

  return (
    <Badge
      component="span"
      color="star"
      h={30}
      fz="sm"
      fw={600}
      pos="relative"
      leftSection={<Icon name="star" weight="fill" size={16} color="var(--color-star)" />}
    >
      {isSigned ? `${sign}${magnitude}` : count}
      <VisuallyHidden>{magnitude === 1 ? ' star' : ' stars'}</VisuallyHidden>
    </Badge>
  );
}
