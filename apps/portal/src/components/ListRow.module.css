.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.row {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  padding-block: 0.625rem;

  & + & {
    border-top: 1px solid var(--color-divider);
  }
}

.content {
  display: flex;
  flex: 1 1 11rem;
  align-items: center;
  gap: var(--mantine-spacing-md);
  min-width: 0;
}

.text {
  flex: 1;
  min-width: 0;
}

.trailing {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 0.375rem;
  margin-left: auto;

  /* Aligns the three dots with the edge of the row, which leaves more width for the text. */
  & > [aria-haspopup='menu']:last-child {
    margin-inline: -0.25rem -0.625rem;
  }
}

.rowAction {
  max-width: 100%;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  text-decoration: none;
  cursor: pointer;

  /* Extends the hit area over the row, below the trailing controls. */
  &::after {
    content: '';
    position: absolute;
    inset: 0.1875rem -0.5rem;
    border-radius: var(--mantine-radius-md);
  }

  &:hover::after {
    background: color-mix(in srgb, transparent, var(--color-text) 4%);
  }

  &:focus-visible {
    outline: none;
  }

  &:focus-visible::after {
    outline: 2px solid var(--color-primary);
  }
}
