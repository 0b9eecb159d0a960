.page,
.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--page-gap);
}

.page {
  @media (width >= 75em) {
    grid-template-columns: minmax(0, 1fr) 26rem;
  }
}
