.card {
  min-width: 0;
  padding: 1.125rem var(--mantine-spacing-xl);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);

  @media (width < 36em) {
    padding-inline: var(--mantine-spacing-lg);
  }

  /* List rows have their own vertical padding. */
  & > ul:first-child {
    margin-top: -0.5rem;
  }

  & > ul:last-child {
    margin-bottom: -0.5rem;
  }
}

.header {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  row-gap: var(--mantine-spacing-xs);
  margin-bottom: var(--mantine-spacing-md);

  & h2 {
    text-wrap: balance;
  }

  &:has(+ ul) {
    margin-bottom: var(--mantine-spacing-xs);
  }
}

.action {
  display: flex;
  gap: var(--mantine-spacing-sm);
  margin-left: var(--mantine-spacing-sm);

  /* Aligns the label of a transparent button with the title and the card's padding. */
  &:has(> [data-variant='subtle']:only-child) {
    margin: -0.5625rem -0.875rem -0.5625rem 0;
  }
}

.description {
  grid-column: 1 / -1;
  max-width: 44rem;
}
