.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1.5rem;

  @media (width >= 62em) {
    grid-template-columns: 23rem minmax(0, 1fr);
    /* The height with the weekday picker showing, so that changing Repeat moves nothing above it. */
    min-height: 26rem;
  }
}

.fieldPair {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: var(--mantine-spacing-sm);
}

.weekdays {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 3rem));
  justify-content: space-between;
  gap: 0.125rem;
}

.weekday {
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--color-surface-muted);
  font-size: 0.9375rem;
  font-weight: 500;
  text-align: center;

  &[aria-pressed='true'] {
    background: var(--color-primary);
    color: var(--color-on-primary);
  }
}

.stepper {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 3rem;
  border: 1px solid var(--color-outline);
  border-radius: var(--mantine-radius-md);
}

.stepperValue {
  display: flex;
}
