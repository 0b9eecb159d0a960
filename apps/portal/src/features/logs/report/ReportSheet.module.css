/* The shared charts and lists take their sizes from these variables. */
.sheet {
  --mantine-font-size-xs: 0.6875rem;
  --mantine-font-size-sm: 0.75rem;
  --mantine-font-size-md: 0.8125rem;
  --mantine-spacing-lg: 0.625rem;
  --plot-height: 11rem;
  --cell-padding: 0.125rem 0.25rem;
  --grid-row-height: 1.375rem;
  --count-column-width: 18rem;

  padding: clamp(1rem, 6vw, 3rem);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
  color: var(--color-text);
  color-scheme: light;
  font-size: var(--mantine-font-size-md);
  print-color-adjust: exact;

  & :is(h2, h3, p, ul) {
    margin: 0;
  }

  & h2 {
    font-size: 1.5rem;
    font-weight: 600;
    line-height: 1.25;
  }

  & h3 {
    font-size: 1rem;
    font-weight: 600;
  }

  & header {
    display: flex;
    flex-wrap: wrap-reverse;
    align-items: center;
    justify-content: space-between;
    gap: var(--mantine-spacing-md);
    margin-bottom: var(--mantine-spacing-sm);
    padding-bottom: var(--mantine-spacing-sm);
    border-bottom: 2px solid var(--color-primary);
    font-size: 1rem;
    overflow-wrap: anywhere;
  }

  & section {
    margin-top: var(--mantine-spacing-xl);
  }
}

.sectionHeader {
  margin-bottom: 0.375rem;
  break-after: avoid;
  break-inside: avoid;
}

.detail {
  color: var(--color-text-muted);
  font-size: var(--mantine-font-size-sm);
}

.overview {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-sm);
}

.strategies {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(13rem, 1fr));
  gap: var(--mantine-spacing-sm);
  padding: 0;

  & li {
    display: flex;
    align-items: center;
    gap: var(--mantine-spacing-sm);
    overflow-wrap: anywhere;
  }
}

.notes {
  padding: 0;

  & li {
    display: grid;
    grid-template-columns: 4.75rem auto minmax(0, 1fr);
    gap: var(--mantine-spacing-sm);
    padding-block: 0.375rem;
    border-top: 1px solid var(--color-divider);
    break-inside: avoid;
  }

  & q {
    white-space: pre-line;
  }
}

@media print {
  .sheet {
    padding: 0;
  }
}
