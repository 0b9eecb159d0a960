import { usePhoneStatus } from '@daily-routine/client/devices/use-phone-status';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

export function PhoneStatusTile(): ReactElement {
  const { icon, sentence, detail } = usePhoneStatus();
  return (
    <ListGroup>
      <ListRow icon={icon} title={sentence} subtitle={detail} />
    </ListGroup>
  );
}
