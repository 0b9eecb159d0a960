import { toggleItem } from '@daily-routine/client/forms/toggle-item';
import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { listRecentTags } from '@daily-routine/domain/feelings/tags';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { getTagIcon } from './tag-icons';
import { TagSheet } from './TagSheet';

const SHORTCUT_COUNT = 3;

/** The shortcuts until the child has used some tags: one from each group. */
const defaultShortcuts = ['Too loud', 'Tummy hurts', 'Pacing'];

interface TagPickerProps {
  value: string[];
  onChange: (tags: string[]) => void;
  /** Further chips at the end of the row. */
  children?: ReactNode;
}

export function TagPicker({ value, onChange, children }: TagPickerProps): ReactElement {
  const recentTags = listRecentTags(useHouseholdState());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const shortcuts = [...new Set([...recentTags, ...defaultShortcuts])].slice(0, SHORTCUT_COUNT);
  const visibleTags = [...new Set([...shortcuts, ...value])];
  const toggleTag = (tag: string): void => onChange(toggleItem(value, tag));

  return (
    <>
      <Row wrap>
        {visibleTags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            icon={getTagIcon(tag)}
            isSelected={value.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
        <Chip
          icon="plus"
          label="More"
          accessibilityLabel="More tags"
          onPress={() => setIsSheetOpen(true)}
        />
        {children}
      </Row>
      {isSheetOpen && (
        <TagSheet selectedTags={value} onToggle={toggleTag} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
