.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(16rem, 1fr));
  gap: var(--mantine-spacing-sm);
}

.template {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-md);
  padding: 0.625rem;
  border: 1px solid var(--color-divider);
  border-radius: var(--mantine-radius-lg);
  cursor: pointer;

  &:hover {
    background: var(--color-background);
  }

  &:has(:checked) {
    border-color: var(--color-primary);
    background: var(--color-primary-container);
  }
}
