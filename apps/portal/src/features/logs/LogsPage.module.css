.layout,
.filters,
.results {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--page-gap);
}

@media (width >= 75em) {
  .layout {
    grid-template-columns: minmax(0, 1fr) 23rem;
  }

  .filters {
    order: 1;
  }
}

/* In a shorter window, the last filters of a sticky card could not be reached. */
@media (width >= 75em) and (height >= 40em) {
  .filters {
    position: sticky;
    top: var(--page-gap);
  }
}
