import type { PictureId } from '@daily-routine/design/pictures';
import { spacing } from '@daily-routine/design/tokens';
import type { PropsWithChildren, ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';

interface CredentialCardProps extends PropsWithChildren {
  picture: PictureId;
  title: string;
  subtitle: string;
}

/** The status of the PIN or the card, above its buttons. */
export function CredentialCard({ picture, children, ...texts }: CredentialCardProps): ReactElement {
  return (
    <Card padding="none" gap="none">
      <ListRow leading={<PictureTile picture={picture} />} {...texts} />
      <Column gap="sm" style={{ padding: spacing.md, paddingTop: spacing.xs }}>
        {children}
      </Column>
    </Card>
  );
}
