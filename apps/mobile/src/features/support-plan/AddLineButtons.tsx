import { helpCardMessages } from '@daily-routine/client/help-card/messages';
import type { HelpCardForm } from '@daily-routine/client/help-card/use-help-card-form';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { EqualColumns } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { Sheet } from '../../components/Sheet';

export function AddLineButtons({ cardForm }: { cardForm: HelpCardForm }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (cardForm.isFull) {
    return <Banner tone="neutral" title={helpCardMessages.limitReached} />;
  }
  return (
    <>
      <EqualColumns gap="sm">
        <Button
          variant="tonal"
          size="small"
          icon="plus"
          label={helpCardMessages.addLine}
          onPress={cardForm.addBlankLine}
        />
        <Button
          variant="tonal"
          size="small"
          icon="lightbulb"
          label="Suggestions"
          onPress={() => setIsSheetOpen(true)}
        />
      </EqualColumns>
      <Sheet
        isOpen={isSheetOpen}
        title={helpCardMessages.suggestions}
        onClose={() => setIsSheetOpen(false)}
      >
        <ListGroup>
          {cardForm.suggestions.map((line) => (
            <ListRow
              key={line.text}
              leading={<PictureTile picture={line.icon} size={44} />}
              title={line.text}
              trailing={<Icon name="plus-circle" size={28} color="primary" />}
              onPress={() => {
                setIsSheetOpen(false);
                cardForm.addSuggestion(line);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
