import { useSearchText } from '@daily-routine/client/feelings/use-search-text';
import { MAX_SEARCH_LENGTH } from '@daily-routine/domain/feelings/log-filters';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { TextField } from '../../components/TextField';
import { useAppTheme } from '../../theme/theme';
import { LogFilterSheet, type LogFilterProps } from './LogFilterSheet';

export function LogSearchBar({
  filters,
  filterCount,
  onChange,
}: LogFilterProps & { filterCount: number }): ReactElement {
  const { isLargeText } = useAppTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [searchText, setSearchText] = useSearchText(filters.search ?? '', (search) =>
    onChange({ ...filters, search }),
  );

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Row wrap={isLargeText}>
        <Column style={isLargeText ? { width: '100%' } : { flex: 1 }}>
          <TextField
            isLabelHidden
            label="Search notes"
            placeholder="Search notes"
            icon="magnifying-glass"
            returnKeyType="search"
            autoCapitalize="none"
            autoCorrect={false}
            clearButtonMode="while-editing"
            maxLength={MAX_SEARCH_LENGTH}
            value={searchText}
            onChangeText={setSearchText}
          />
        </Column>
        <Button
          variant={filterCount > 0 ? 'primary' : 'tonal'}
          size="small"
          icon="funnel"
          label={filterCount > 0 ? `Filter (${filterCount})` : 'Filter'}
          onPress={openSheet}
        />
      </Row>
      {isSheetOpen && (
        <LogFilterSheet
          filters={filters}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
