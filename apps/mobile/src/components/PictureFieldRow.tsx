import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { useAppTheme } from '../theme/theme';
import { Column, Row } from './Layout';
import { PictureField } from './PictureField';

/** A PictureField beside the text field in `children`, or above it when the text is large. */
export function PictureFieldRow({
  children,
  ...pictureProps
}: PropsWithChildren<ComponentProps<typeof PictureField>>): ReactElement {
  const { isLargeText } = useAppTheme();
  return (
    <Row wrap={isLargeText} gap="md" align="flex-start">
      <PictureField {...pictureProps} />
      <Column style={isLargeText ? { width: '100%' } : { flex: 1 }}>{children}</Column>
    </Row>
  );
}
