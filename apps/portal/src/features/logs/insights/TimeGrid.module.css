.grid {
  width: 100%;
  margin-top: var(--mantine-spacing-sm);
  border-spacing: 3px;
  font-size: var(--mantine-font-size-xs);
  table-layout: fixed;
  text-align: center;

  & caption {
    padding-top: var(--mantine-spacing-sm);
    caption-side: bottom;
    color: var(--color-text-muted);
    text-align: start;
  }

  & th {
    color: var(--color-text-muted);
    font-weight: 400;
    line-height: 1.25;
    overflow-wrap: normal;
  }

  & th:first-child {
    width: 2.125rem;
    text-align: start;
  }

  & small {
    display: block;
    margin-bottom: 2px;
    font-size: 0.6875rem;
    font-weight: 300;
  }

  & td {
    height: var(--grid-row-height, 2.5rem);
    border-radius: var(--mantine-radius-sm);
    background: var(--color-background);
    font-weight: 300;
  }

  & b {
    font-size: var(--mantine-font-size-md);
    font-weight: 600;
  }
}
