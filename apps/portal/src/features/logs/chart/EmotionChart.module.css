/* Grows to fill a card that is a flex column. */
.chart {
  container: chart / inline-size;
  display: grid;
  flex: 1;
  grid-template: 1fr / minmax(0, 1fr);
  color: var(--color-text-muted);
  font-size: var(--mantine-font-size-sm);
  line-height: 1.25rem;
}

.columns {
  position: relative;
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: 0.375rem;
}

.column {
  display: grid;
  grid-template: 1fr / minmax(0, 1fr);
  justify-items: center;
  white-space: nowrap;
}

/* The total of the tallest bar overflows into the top margin. */
.plot {
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  width: min(100%, max(3.625rem, 56%));
  min-height: var(--plot-height, 13.75rem);
  margin: 1.375rem 0 0.375rem;
}

.total {
  margin-bottom: 2px;
  font-size: var(--mantine-font-size-xs);
  text-align: center;
}

.bar {
  display: flex;
  flex: none;
  flex-direction: column-reverse;
  min-height: 4px;

  &:empty {
    border-radius: 2px;
    background: var(--color-divider);
  }
}

/* The outline separates segments without adding to the height of the bar. */
.segment {
  container: segment / size;
  display: flex;
  flex-basis: 0;
  align-items: center;
  justify-content: center;
  border-radius: 0.875rem;
  outline: 1px solid var(--color-surface);
  outline-offset: -1px;

  & svg {
    width: min(100cqmin, 3rem);
    height: min(100cqmin, 3rem);
  }
}

@container segment (height < 1.125rem) {
  .segment svg {
    display: none;
  }
}

.secondaryLabel {
  font-size: 0.75rem;
  font-weight: 300;
  line-height: 1rem;
}

@container chart (width < 30rem) {
  .chart .legend {
    column-gap: var(--mantine-spacing-sm);
    font-size: 0.75rem;
  }

  .columns[data-dense] {
    gap: 2px;

    & .segment {
      border-radius: 0.375rem;
    }

    & .total {
      font-size: 0.6875rem;
    }

    & .column:nth-of-type(even) > span {
      visibility: hidden;
    }
  }
}

.emptyMessage {
  position: absolute;
  inset: 0 0 2.5rem;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--mantine-spacing-md);
  margin: 0;
  font-size: var(--mantine-font-size-md);
  text-align: center;
}

.legend {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0.375rem 0.875rem;
  margin-top: var(--mantine-spacing-md);
  font-size: var(--mantine-font-size-xs);

  & span {
    display: flex;
    align-items: center;
    gap: var(--mantine-spacing-xs);
  }
}
