import { useFormatters } from '@daily-routine/client/format/use-formatters';
import type { Reply } from '@daily-routine/domain/alerts/schemas';
import { type ReactElement, useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ReadAloudButton } from '../../../components/ReadAloudButton';
import { Sheet } from '../../../components/Sheet';

/** The status card shows only the latest reply. This lists them all, newest first. */
export function AllRepliesButton({ replies }: { replies: Reply[] }): ReactElement {
  const { formatTimeOf } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="surface"
        size="small"
        icon="chat-circle-dots"
        label={`Show ${replies.length} replies`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Replies" onClose={() => setIsOpen(false)}>
        <ListGroup>
          {[...replies].reverse().map(({ id, parentName, text, createdAt }, index) => (
            <ListRow
              key={id}
              leading={<Avatar name={parentName} size={44} />}
              title={text}
              subtitle={`${parentName} · ${formatTimeOf(createdAt)}${index === 0 ? ' · Newest' : ''}`}
              trailing={
                <ReadAloudButton text={`${parentName} says: ${text}`} background="background" />
              }
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
