import { Button, Group } from '@mantine/core';
import type { ReactElement } from 'react';

interface SuggestionsProps {
  suggestions: readonly string[];
  onSelect: (suggestion: string) => void;
}

/** Common answers that fill the field above in one click. */
export function Suggestions({ suggestions, onSelect }: SuggestionsProps): ReactElement {
  return (
    <Group role="group" aria-label="Suggestions" gap={6} mt={-6}>
      {suggestions.map((suggestion) => (
        <Button
          key={suggestion}
          variant="default"
          size="sm"
          fz="sm"
          fw={400}
          px={14}
          onClick={() => onSelect(suggestion)}
        >
          {suggestion}
        </Button>
      ))}
    </Group>
  );
}
