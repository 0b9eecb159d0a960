.card {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 1.25rem 2rem;
  padding: clamp(1rem, 6%, 2rem);
  border-radius: var(--mantine-radius-lg);
  background: var(--tint-yellow);
}

.headline {
  flex: 1 1 16rem;
  min-width: 0;
  margin: 0;
  font-size: clamp(1.5rem, 5vw, 1.875rem);
  font-weight: 600;
  letter-spacing: -0.02em;
  line-height: 1.2;
  white-space: pre-line;
}

.lines {
  display: grid;
  flex: 9 1 18rem;
  grid-template-columns: repeat(auto-fill, minmax(min(18rem, 100%), 1fr));
  gap: var(--mantine-spacing-md) var(--mantine-spacing-xl);
  min-width: 0;
  margin: 0;
  padding: 0;
  list-style: none;
}

.line {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: var(--mantine-spacing-md);
  font-size: var(--mantine-font-size-lg);
  line-height: 1.3;
}

.editor {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 1.25rem 1.75rem;

  @media (width >= 62em) {
    grid-template-columns: minmax(0, 1fr) 22rem;
  }
}

.previewColumn {
  position: sticky;
  top: 4.75rem;
}

.suggestion {
  display: flex;
  align-items: center;
  gap: 0.375rem;
  min-height: 2.25rem;
  padding: 0.25rem 0.875rem 0.25rem 0.625rem;
  border: 1px solid var(--color-divider);
  border-radius: 1.125rem;
  font-size: var(--mantine-font-size-sm);

  &:hover {
    background: var(--color-surface-muted);
  }
}
