import { pictureCategories, type Picture } from '@daily-routine/design/pictures';
import { searchPictures } from '@daily-routine/design/search-pictures';
import { radius, spacing } from '@daily-routine/design/tokens';
import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { PhotoLibrary } from '../features/photos/PhotoLibrary';
import { useAppTheme } from '../theme/theme';
import { EmptyState } from './EmptyState';
import { Row } from './Layout';
import { PictureTile } from './PictureTile';
import { SectionHeader } from './SectionHeader';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

interface SelectionProps {
  /** A catalog id, or `photo:<uuid>`. */
  value: string | null;
  onSelect: (picture: string) => void;
}

interface PictureSection {
  title: string;
  /** The rows of the grid. */
  data: Picture[][];
}

function splitIntoRows(pictures: readonly Picture[], columnCount: number): Picture[][] {
  return Array.from({ length: Math.ceil(pictures.length / columnCount) }, (_, rowIndex) =>
    pictures.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

function listSections(query: string, columnCount: number): PictureSection[] {
  const matches = searchPictures(query);
  if (query.trim() === '') {
    return pictureCategories.map(({ id, label }) => ({
      title: label,
      data: splitIntoRows(
        matches.filter((picture) => picture.category === id),
        columnCount,
      ),
    }));
  }
  return matches.length === 0
    ? []
    : [{ title: 'Best matches', data: splitIntoRows(matches, columnCount) }];
}

function PictureGrid({ value, onSelect }: SelectionProps): ReactElement {
  const { colors, isLargeText } = useAppTheme();
  const [query, setQuery] = useState('');
  const columnCount = isLargeText ? 1 : 3;

  function renderPicture({ id, label }: Picture): ReactElement {
    const borderColor = id === value ? colors.text : colors.transparent;
    return (
      <Touchable
        key={id}
        role="radio"
        aria-checked={id === value}
        style={[
          styles.cell,
          isLargeText && styles.wideCell,
          { width: `${100 / columnCount}%`, borderColor },
        ]}
        onPress={() => onSelect(id)}
      >
        <PictureTile picture={id} size={72} />
        <Text variant="caption" align={isLargeText ? 'left' : 'center'}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <TextField
        label="Search pictures"
        isLabelHidden
        placeholder="Search pictures"
        icon="magnifying-glass"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={setQuery}
      />
      <SectionList
        sections={listSections(query, columnCount)}
        keyExtractor={(row) => row.map((picture) => picture.id).join()}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          query === '' ? <PhotoLibrary value={value} onSelect={onSelect} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            size="section"
            picture="magnifying-glass-tilted-left"
            title="No pictures match"
            message="Try another word, or clear the search to use a photo."
          />
        }
        renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
        renderItem={({ item: row }) => (
          <Row gap="none" align="stretch">
            {row.map(renderPicture)}
          </Row>
        )}
      />
    </>
  );
}

interface PicturePickerProps extends SelectionProps {
  isOpen: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

/** A sheet with the household's photos and the searchable picture catalog. */
export function PicturePicker({
  isOpen,
  value,
  onSelect,
  onClose,
}: PicturePickerProps): ReactElement {
  function selectPicture(picture: string): void {
    onSelect(picture);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title="Choose a picture" layout="fixed" onClose={onClose}>
      <PictureGrid value={value} onSelect={selectPicture} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  cell: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  wideCell: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.sm },
});
