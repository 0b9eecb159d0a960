import type { LogFilters } from '@daily-routine/domain/feelings/log-filters';
import { Box, Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { SectionCard } from '../../components/SectionCard';
import { LogFilterForm } from './LogFilterForm';

interface LogFiltersCardProps {
  filters: LogFilters;
  filterCount: number;
  onChange: (filters: LogFilters) => void;
}

/** Beside the list on a wide screen. On a narrow one it is above the list, behind a button. */
export function LogFiltersCard({
  filters,
  filterCount,
  onChange,
}: LogFiltersCardProps): ReactElement {
  const [isExpanded, { toggle }] = useDisclosure();
  const clearButton = filterCount > 0 && (
    <Button variant="subtle" size="sm" onClick={() => onChange({})}>
      Clear all
    </Button>
  );

  return (
    <>
      <Button
        hiddenFrom="lg"
        variant={filterCount > 0 ? 'light' : 'default'}
        leftSection={<Icon name="funnel" />}
        rightSection={<Icon name={isExpanded ? 'caret-up' : 'caret-down'} size={16} />}
        aria-expanded={isExpanded}
        onClick={toggle}
      >
        Search and filter{filterCount > 0 && ` (${filterCount} on)`}
      </Button>
      <Box visibleFrom={isExpanded ? undefined : 'lg'}>
        <SectionCard title="Filter entries" action={clearButton}>
          <LogFilterForm
            filters={filters}
            onChange={(changes) => onChange({ ...filters, ...changes })}
          />
        </SectionCard>
      </Box>
    </>
  );
}
