.progress {
  display: flex;
  gap: 0.375rem;
  margin: var(--mantine-spacing-sm) 0 var(--mantine-spacing-lg);

  & > span {
    flex: 1;
    height: 0.5rem;
    border-radius: var(--mantine-radius-xl);
    background: var(--color-divider);
  }

  & > [data-filled='true'] {
    background: var(--color-primary);
  }
}

.steps {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(15.5rem, 1fr));
  gap: var(--mantine-spacing-sm);
  margin: 0;
  padding: 0;
  list-style: none;
}

.step {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-md);
  width: 100%;
  height: 100%;
  padding: var(--mantine-spacing-md);
  border: 1px solid var(--color-divider);
  border-radius: var(--mantine-radius-lg);

  &:hover {
    background: var(--color-background);
  }

  &[aria-current='step'] {
    border-color: var(--color-primary);
    box-shadow: inset 0 0 0 1px var(--color-primary);
  }

  &:disabled,
  &[aria-disabled='true'] {
    border-color: transparent;
    background: var(--color-background);
    cursor: default;
  }
}
