import type { PictureId } from '@daily-routine/design/pictures';
import { spacing } from '@daily-routine/design/tokens';
import type { ReactElement, ReactNode } from 'react';
import { Column } from '../../components/Layout';
import { PictureTile } from '../../components/PictureTile';
import { Text } from '../../components/Text';
import { useAppTheme } from '../../theme/theme';

interface SignInHeadingProps {
  picture: PictureId;
  title: string;
  message: string;
  /** The field. With large text it comes before `message`, so that it and its error stay in view. */
  children: ReactNode;
}

export function SignInHeading({
  picture,
  title,
  message,
  children,
}: SignInHeadingProps): ReactElement {
  const { isLargeText } = useAppTheme();
  const messageText = (
    <Text color="textMuted" align="center" style={{ alignSelf: 'stretch' }}>
      {message}
    </Text>
  );
  return (
    <>
      <Column align="center" gap="sm" style={{ padding: spacing.sm }}>
        {!isLargeText && <PictureTile picture={picture} shape="circle" size={88} />}
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {!isLargeText && messageText}
      </Column>
      {children}
      {isLargeText && messageText}
    </>
  );
}
