import { getAvatarTint, getInitial } from '@daily-routine/design/avatar';
import type { ReactElement } from 'react';
import { useAppTheme, type ColorName } from '../theme/theme';
import { Column } from './Layout';
import { PictureTile } from './PictureTile';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** Replaces the initial of `name`. */
  picture?: string | null;
  size?: number;
  background?: ColorName;
}

export function Avatar({ name, picture, size = 52, background }: AvatarProps): ReactElement {
  const { colors } = useAppTheme();
  if (picture) {
    return <PictureTile picture={picture} size={size} shape="circle" background={background} />;
  }
  const backgroundColor = colors[background ?? getAvatarTint(name)];
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    >
      <Text
        weight={600}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
      >
        {getInitial(name)}
      </Text>
    </Column>
  );
}
