import { Group } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { IconButton } from './IconButton';

interface PeriodButtonsProps {
  unit: 'day' | 'week';
  hasPrevious?: boolean;
  hasNext?: boolean;
  onPrevious: () => void;
  onNext: () => void;
  /** Shown before the arrows. */
  children?: ReactNode;
}

/** The `action` of a `SectionCard` that shows one day or week at a time. */
export function PeriodButtons({
  unit,
  hasPrevious = true,
  hasNext = true,
  onPrevious,
  onNext,
  children,
}: PeriodButtonsProps): ReactElement {
  return (
    <Group gap={0} m={-10} wrap="nowrap">
      {children}
      <IconButton
        color="primary"
        label={`Previous ${unit}`}
        icon="caret-left"
        isDisabled={!hasPrevious}
        onClick={onPrevious}
      />
      <IconButton
        color="primary"
        label={`Next ${unit}`}
        icon="caret-right"
        isDisabled={!hasNext}
        onClick={onNext}
      />
    </Group>
  );
}
