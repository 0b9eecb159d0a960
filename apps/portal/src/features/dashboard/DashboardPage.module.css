.tiles,
.columns,
.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--page-gap);
}

.tiles {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}

@media (width >= 75em) {
  .tiles {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }

  .columns {
    grid-template-columns: minmax(0, 7fr) minmax(0, 4fr);
  }
}
