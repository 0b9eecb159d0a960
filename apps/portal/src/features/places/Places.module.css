.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--page-gap);
}

.overviewMap {
  height: 20rem;
}

.note {
  display: flex;
  gap: var(--mantine-spacing-md);
  margin-top: var(--mantine-spacing-sm);
  padding: var(--mantine-spacing-md) var(--mantine-spacing-lg);
  border-radius: var(--mantine-radius-md);
  background: var(--color-background);
}

.editor {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1.25rem 1.75rem;
}

.sliderTrack::before {
  background: var(--color-divider);
}

.sliderThumb {
  border-color: var(--color-primary);
  background: var(--color-surface);
}

.searchResult {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-md);
  min-height: 2.75rem;
  border-radius: var(--mantine-radius-sm);

  &:is(:hover, [data-combobox-selected]) {
    background: var(--color-primary-container);
    color: var(--color-text);
  }
}

@media (width >= 62em) {
  .editor {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  }
}

@media (width >= 75em) {
  .page {
    grid-template-columns: 27rem minmax(0, 1fr);
  }

  .overviewMap {
    position: sticky;
    top: var(--page-gap);
    height: clamp(24rem, 100dvh - 9.5rem, 52rem);
  }
}
