import type { Contact } from '@daily-routine/domain/contacts/schemas';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { PictureTile } from '../../components/PictureTile';

export function ContactAvatar({ contact }: { contact: Contact }): ReactElement {
  return contact.icon === null ? (
    <Avatar name={contact.name} size={52} />
  ) : (
    <PictureTile picture={contact.icon} shape="circle" size={52} />
  );
}
