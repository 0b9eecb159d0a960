.page,
.controls {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--page-gap);
}

.page {
  max-width: 52rem;
  margin-inline: auto;
  padding: var(--mantine-spacing-xl) var(--page-gap) var(--mantine-spacing-xxl);
}

@page {
  margin: 14mm 16mm 16mm;

  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
    font:
      8pt 'Lexend Variable',
      sans-serif;
  }
}

@media print {
  :root:has(.page),
  body:has(.page) {
    background: none;
    color-scheme: light;
  }

  .page {
    display: block;
    max-width: none;
    padding: 0;
  }

  .controls {
    display: none;
  }
}
