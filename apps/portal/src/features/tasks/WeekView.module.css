.week {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(17rem, 100%), 1fr));
  gap: var(--mantine-spacing-lg);
}

.day {
  display: flex;
  flex-direction: column;
  gap: 0.375rem;
  min-width: 0;
}

.heading {
  align-self: start;
  margin: 0;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-lg);
  background: var(--color-surface-muted);
  border-radius: var(--mantine-radius-xl);
  color: var(--color-text-muted);
  font-size: 0.9375rem;
  font-weight: 500;
  text-align: center;

  &[aria-current='date'] {
    background: var(--color-primary);
    color: var(--color-on-primary);
  }
}

.dayOff {
  margin: 0;
  padding: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  background: var(--color-star-container);
  color: var(--color-on-star-container);
  font-size: var(--mantine-font-size-sm);
  text-align: center;
}

.emptyDay {
  border: 1px dashed var(--color-divider);
  border-radius: var(--mantine-radius-md);
}

.entry {
  position: relative;
  display: grid;
  grid-template: 'picture title time state' / auto minmax(0, 1fr) auto 1rem;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  padding: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  background: var(--color-background);

  &:hover:enabled {
    background: var(--color-surface-muted);
  }

  &:disabled {
    cursor: default;
  }
}

.title {
  grid-area: title;
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  line-height: 1.25;
}

.time {
  grid-area: time;
  color: var(--color-text-muted);
  font-size: var(--mantine-font-size-xs);
  white-space: nowrap;
}

.state {
  display: flex;
  grid-area: state;
}

@media (width >= 80em) {
  .week {
    grid-template-columns: repeat(7, minmax(0, 1fr));
    gap: 0.375rem;
  }

  .heading {
    align-self: stretch;
    background: none;
  }

  .entry {
    grid-template: 'picture time state' 'title title title' / auto minmax(0, 1fr) auto;
    gap: 0.375rem;
  }
}
