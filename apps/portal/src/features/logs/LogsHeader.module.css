.tabs {
  display: grid;
  grid-template-columns: 1fr 1fr;
  padding: var(--mantine-spacing-xs);
  border-radius: 1rem;
  background: var(--color-surface-muted);

  @media (width >= 36em) {
    width: 18rem;
  }

  & a {
    padding: var(--mantine-spacing-sm);
    border-radius: 0.75rem;
    color: var(--color-text-muted);
    font-size: 0.9375rem;
    font-weight: 500;
    text-align: center;
    text-decoration: none;
  }

  & a:is(:hover, [aria-current]) {
    color: var(--color-text);
  }

  & a[aria-current] {
    background: var(--color-surface);
  }
}
