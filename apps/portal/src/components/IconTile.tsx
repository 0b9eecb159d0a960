import type { IconName } from '@daily-routine/design/icons';
import type { TintName } from '@daily-routine/design/tokens';
import { Center } from '@mantine/core';
import type { ReactElement } from 'react';
import { Icon } from './Icon';

interface IconTileProps {
  name: IconName;
  tint?: TintName;
  size?: number;
}

/** The counterpart of `PictureTile` for a row that has an icon and no picture. */
export function IconTile({ name, tint = 'green', size = 48 }: IconTileProps): ReactElement {
  return (
    <Center component="span" w={size} h={size} flex="none" bg={`var(--tint-${tint})`} bdrs="29%">
      <Icon name={name} size={size / 2} color="var(--color-text)" />
    </Center>
  );
}
