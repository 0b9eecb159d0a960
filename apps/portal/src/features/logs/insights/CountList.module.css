.list {
  display: grid;
  grid-template-columns: repeat(
    auto-fill,
    minmax(min(100%, var(--count-column-width, 22rem)), 1fr)
  );
  gap: var(--mantine-spacing-lg) var(--mantine-spacing-xxl);
  margin: 0;
  padding: var(--mantine-spacing-sm) 0 var(--mantine-spacing-md);
  list-style: none;
}

.row {
  display: flex;
  align-items: flex-start;
  gap: var(--mantine-spacing-md);
  break-inside: avoid;
}

.content {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.3125rem;
}

.title {
  display: flex;
  justify-content: space-between;
  gap: var(--mantine-spacing-md);
  font-size: var(--mantine-font-size-md);
  line-height: 1.35;

  & span {
    min-width: 0;
    text-wrap: balance;
  }

  & b {
    font-weight: 500;
  }
}

.track,
.track div {
  height: 0.5rem;
  border-radius: var(--mantine-radius-xl);
  background: var(--color-surface-muted);
}

.footnote {
  display: flex;
  align-items: center;
  gap: 0.375rem;
  color: var(--color-text-muted);
  font-size: var(--mantine-font-size-xs);
}
