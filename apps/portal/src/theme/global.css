@import '@fontsource-variable/lexend';
@import '@mantine/core/styles.layer.css';
@import '@mantine/dates/styles.layer.css';
@import '@mantine/notifications/styles.layer.css';

:root {
  /* The distance between the cards of a page. */
  --page-gap: 1.125rem;

  @media (width < 36em) {
    --page-gap: 0.75rem;
  }
}

body {
  background: var(--color-background);
  overflow-wrap: break-word;
}

h1 {
  letter-spacing: -0.02em;

  @media (width < 36em) {
    font-size: 1.75rem;
  }
}

:where(a, button, summary, [tabindex='0']):focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}
