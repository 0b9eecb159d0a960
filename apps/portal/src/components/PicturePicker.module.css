.trigger {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 29%;
  background: var(--color-surface-muted);
  color: var(--color-text-muted);
}

.editBadge {
  position: absolute;
  right: -0.25rem;
  bottom: -0.25rem;
  display: grid;
  place-items: center;
  width: min(1.625rem, 44%);
  aspect-ratio: 1;
  border: 2px solid var(--color-surface);
  border-radius: 50%;
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(5.5rem, 1fr));
  gap: var(--mantine-spacing-xs);
}

.option {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 0.375rem;
  padding: var(--mantine-spacing-sm) 0.125rem;
  border-radius: var(--mantine-radius-md);
  font-size: var(--mantine-font-size-xs);
  line-height: 1.2;
  text-align: center;

  &:hover {
    background: var(--color-surface-muted);
  }

  &[aria-pressed='true'] {
    box-shadow: inset 0 0 0 2px var(--color-primary);
    font-weight: 600;
  }
}
