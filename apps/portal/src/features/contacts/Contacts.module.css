.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--page-gap);

  @media (width >= 75em) {
    grid-template-columns: minmax(0, 1fr) 25rem;
  }
}

.preview {
  padding: var(--mantine-spacing-xl);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface-muted);
}

.previewList {
  margin-top: var(--mantine-spacing-md);
  padding-inline: var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
}
