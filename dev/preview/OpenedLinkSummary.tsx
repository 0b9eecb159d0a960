import type { IconName } from '@daily-routine/design/icons';
import type { ReactElement } from 'react';
import type { OpenedLink } from '../fakes/phone/linking';
import { Icon } from './Icon';

export function OpenedLinkSummary({ link }: { link: OpenedLink }): ReactElement {
  const { icon, text } = describeLink(link);
  return (
    <>
      <Icon name={icon} size={20} />
      <div>{text}</div>
    </>
  );
}

function describeLink(link: OpenedLink): { icon: IconName; text: string } {
  switch (link.kind) {
    case 'dialler':
      return { icon: 'phone-call', text: `Opened the dialler with ${link.phoneNumber}` };
    case 'text_message':
      return {
        icon: 'chat-circle-text',
        text: `Opened a text to ${link.phoneNumber}: ${link.body}`,
      };
    case 'url':
      return { icon: 'link', text: `Opened ${link.url}` };
    case 'settings':
      return { icon: 'gear', text: 'Opened Settings. Change permissions in the panel.' };
  }
}
