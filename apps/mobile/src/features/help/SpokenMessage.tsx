import type { PictureId } from '@daily-routine/design/pictures';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { ReadAloudButton } from '../../components/ReadAloudButton';

interface SpokenMessageProps {
  picture: PictureId;
  text: string;
}

/** The message of a confirmation, with a picture and a read-aloud button. */
export function SpokenMessage({ picture, text }: SpokenMessageProps): ReactElement {
  return (
    <ListGroup>
      <ListRow
        leading={<PictureTile picture={picture} />}
        title={text}
        trailing={<ReadAloudButton text={text} background="background" />}
      />
    </ListGroup>
  );
}
