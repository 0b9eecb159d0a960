.fields {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 11rem));
  gap: var(--mantine-spacing-sm);

  /* Keeps a date on one line in a 360 px window. */
  & button {
    padding-left: 0.625rem;
    font-size: 0.9375rem;
    white-space: nowrap;
  }
}
