/* Mantine's stylesheets are in a cascade layer, so these rules win at any specificity. */

.button {
  --button-height-sm: 2.5rem;
  --button-height-md: 2.875rem;

  flex-shrink: 0;
  font-weight: 500;

  &[data-size='sm'] {
    font-size: 0.9375rem;
  }

  &[data-variant='subtle'] {
    padding-inline: 0.875rem;
  }

  &[data-variant='subtle']:disabled {
    background: none;
    opacity: 0.6;
  }
}

.buttonInner {
  gap: var(--mantine-spacing-xs);
}

.actionIcon[aria-disabled='true'] {
  background: none;
  opacity: 0.35;
  cursor: not-allowed;
}

.badge {
  flex-shrink: 0;
  font-weight: 500;
  letter-spacing: 0;
  text-transform: none;
}

.inputWrapper {
  --input-height-md: 3rem;

  margin-block: 0;

  &[data-variant='default']:not([data-error]) {
    --input-bd: var(--color-outline);
  }
}

.input {
  color: var(--color-text);
  text-overflow: ellipsis;

  &:focus-within {
    outline: 1px solid var(--input-bd);
  }

  &::-webkit-search-cancel-button,
  &::-webkit-calendar-picker-indicator {
    filter: grayscale(1) opacity(0.6);
  }

  &::placeholder {
    color: var(--color-text-muted);
    font-weight: 300;
  }
}

.inputLabel {
  margin-bottom: 0.375rem;
  color: var(--color-text-muted);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
}

.inputNote {
  margin-top: 0.375rem;
  font-size: var(--mantine-font-size-sm);
  line-height: var(--mantine-line-height-sm);
}

.choiceInput:not(:checked) {
  border-color: var(--color-outline);
}

/* In the dark theme, a shadow does not set a dropdown apart from the card below it. */
[data-mantine-color-scheme='dark'] .dropdown {
  border-color: var(--color-outline);
}

.menuItem {
  gap: var(--mantine-spacing-sm);
  min-width: 11rem;
  min-height: 2.75rem;
  padding-inline: var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-sm);
  font-size: 0.9375rem;

  &:is(:hover, :focus):not(:disabled) {
    background: var(--color-surface-muted);
  }
}

.option {
  border-radius: var(--mantine-radius-sm);

  &[data-combobox-selected] {
    color: var(--color-on-primary);
  }
}

.pageControl {
  border-color: transparent;

  &[data-active] {
    color: var(--color-on-primary);
  }
}

.segments {
  --sc-color: var(--color-surface);
  --sc-label-color: var(--color-text);

  background: var(--color-surface-muted);
}

.segmentIndicator {
  box-shadow: none;
}

.segmentLabel {
  padding: 0.5625rem 1rem;
  font-size: 0.9375rem;
  font-weight: 500;
}

input:not(:checked) + .switchTrack {
  background: var(--color-outline);
}

.switchThumb {
  background: var(--color-surface);
}

.tableHeader {
  color: var(--color-text-muted);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
}
