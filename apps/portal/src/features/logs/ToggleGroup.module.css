.group {
  display: grid;
  gap: 0.375rem;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;

  & legend {
    margin-bottom: 0.375rem;
    padding: 0;
    color: var(--color-text-muted);
    font-size: var(--mantine-font-size-sm);
    font-weight: 500;
  }

  & button {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: var(--mantine-spacing-xs);
    height: 2.5rem;
    padding: 0 0.375rem;
    border: 1px solid var(--color-divider);
    border-radius: var(--mantine-radius-xl);
    background: none;
    color: var(--color-text);
    font-size: var(--mantine-font-size-xs);
    white-space: nowrap;
    cursor: pointer;

    &:has(svg) {
      justify-content: flex-start;
    }

    &:hover {
      background: var(--color-surface-muted);
    }

    &[aria-pressed='true'] {
      border-color: var(--color-primary);
      background: var(--color-primary-container);
      box-shadow: inset 0 0 0 1px var(--color-primary);
      color: var(--color-primary);
    }
  }
}
