.tiles,
.columns,
.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--page-gap);
}

/* The last card stretches, so both columns end on one line. */
.column {
  grid-template-rows: auto;
  grid-auto-rows: 1fr;

  & > :last-child {
    display: flex;
    flex-direction: column;
  }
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

  .dayTasks {
    columns: 2;
    column-gap: 2.5rem;

    & li {
      border-top: 1px solid var(--color-divider);
      break-inside: avoid;
    }
  }
}
