import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import type { Fact } from './facts';

export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <ListGroup>
      {facts.map(({ picture, ...texts }) => (
        <ListRow key={texts.title} leading={<PictureTile picture={picture} />} {...texts} />
      ))}
    </ListGroup>
  );
}
