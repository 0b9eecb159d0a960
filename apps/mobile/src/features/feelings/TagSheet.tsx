import { useTagGroups } from '@daily-routine/client/feelings/use-tag-groups';
import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { sortByKey } from '@daily-routine/domain/common/arrays';
import { listRecentTags } from '@daily-routine/domain/feelings/tags';
import { Fragment, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { getTagIcon } from './tag-icons';

interface TagSheetProps {
  selectedTags: string[];
  onToggle: (tag: string) => void;
  onClose: () => void;
}

/** Every tag by group, the recently used ones first. It is open while it is mounted. */
export function TagSheet({ selectedTags, onToggle, onClose }: TagSheetProps): ReactElement {
  const groups = useTagGroups(selectedTags);
  const recentTags = listRecentTags(useHouseholdState());
  return (
    <Sheet
      isOpen
      title="Tap any that are true"
      footer={<Button icon="check" label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      {groups.map((group) => {
        const tags = sortByKey(group.tags, (tag) => (recentTags.includes(tag) ? 0 : 1));
        const readButton = (
          <ReadAloudButton
            label={`Read aloud: ${group.title}`}
            text={[group.title, ...tags].join('. ')}
          />
        );
        return (
          <Fragment key={group.title}>
            <SectionHeader title={group.title} trailing={readButton} />
            <Row wrap>
              {tags.map((tag) => (
                <Chip
                  key={tag}
                  label={tag}
                  icon={getTagIcon(tag)}
                  isSelected={selectedTags.includes(tag)}
                  onPress={() => onToggle(tag)}
                />
              ))}
            </Row>
          </Fragment>
        );
      })}
    </Sheet>
  );
}
