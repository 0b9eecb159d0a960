import type { PictureId } from '@daily-routine/design/pictures';
import { spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { Column } from '../../components/Layout';
import { PictureTile } from '../../components/PictureTile';
import { Text } from '../../components/Text';
import { useAppTheme } from '../../theme/theme';

interface SignInHeadingProps {
  picture: PictureId;
  title: string;
  message: string;
}

export function SignInHeading({ picture, title, message }: SignInHeadingProps): ReactElement {
  const { isLargeText } = useAppTheme();
  return (
    <Column align="center" gap="sm" style={{ padding: spacing.sm }}>
      {!isLargeText && <PictureTile picture={picture} shape="circle" size={88} />}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center" style={{ alignSelf: 'stretch' }}>
        {message}
      </Text>
    </Column>
  );
}
