.urgentBanners {
  position: sticky;
  top: var(--mantine-spacing-md);
  z-index: 50;

  & > * {
    box-shadow: var(--mantine-shadow-md);
  }

  /* A narrow screen has no room for it beside the top bar. */
  @media (width < 62em) {
    position: static;
  }

  @media print {
    display: none;
  }
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--page-gap);

  @media (width >= 75em) {
    grid-template-columns: minmax(0, 4fr) minmax(0, 3fr);
  }
}

.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--page-gap);
}
