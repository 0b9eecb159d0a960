.scrollArea {
  overflow-x: auto;
}

.table {
  width: 100%;
  border-spacing: 0;
  font-size: var(--mantine-font-size-sm);
  text-align: center;
  white-space: nowrap;

  & :is(th, td) {
    padding: var(--cell-padding, 0.375rem);
  }

  & th {
    font-weight: 400;
  }

  & th:first-child {
    position: sticky;
    left: 0;
    padding-left: 0;
    background: var(--color-surface);
    text-align: start;

    @media screen and (width < 36em) {
      min-width: 6rem;
      white-space: normal;
    }
  }

  & thead th {
    color: var(--color-text-muted);
    font-size: var(--mantine-font-size-xs);
    vertical-align: bottom;
  }

  & svg {
    display: block;
    margin: 0 auto 2px;
  }

  & tbody :is(th, td) {
    border-top: 1px solid var(--color-divider);
  }

  & td:last-child,
  & tbody tr:last-child > * {
    font-weight: 600;
  }
}

.zero {
  color: var(--color-text-muted);
  font-weight: 200;
}
