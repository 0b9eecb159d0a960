.panel {
  container-type: inline-size;
  padding: var(--mantine-spacing-lg);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-background);

  &[data-empty] {
    align-content: center;
  }
}

.steps {
  display: grid;
  gap: var(--mantine-spacing-sm);
  margin: var(--mantine-spacing-md) -0.5rem var(--mantine-spacing-md) 0;
  padding: 0;
  list-style: none;
}

.step {
  display: grid;
  grid-template-columns: 3rem minmax(0, 1fr) 8.5rem auto;
  align-items: start;
  gap: 0.375rem;

  & > button {
    margin-top: 0.125rem;
  }
}

@container (width < 28rem) {
  .steps {
    gap: var(--mantine-spacing-xl);
    margin-right: 0;
  }

  .step {
    grid-template-columns: 3rem minmax(0, 1fr) auto;
  }

  .title {
    grid-column: 2 / -1;
  }

  .timer {
    grid-column: 2;
  }
}
