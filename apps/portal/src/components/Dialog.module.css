.content {
  --dialog-padding: 1.75rem;

  border-radius: 1.75rem;
  /* Keeps a focused field clear of the sticky header and footer. */
  scroll-padding-block: 7rem;
}

.header {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: var(--mantine-spacing-md);
  padding: 1.125rem calc(var(--dialog-padding) - 0.75rem) 0.5rem var(--dialog-padding);
}

.banner {
  display: grid;
  gap: var(--mantine-spacing-sm);
  grid-column: 1 / -1;
  margin-left: -0.75rem;

  &:empty {
    display: none;
  }
}

/* In a short window, a sticky banner would cover the form. */
@media (height < 40em) {
  .header:has(.banner:not(:empty)) {
    position: static;
  }
}

.title {
  min-width: 0;
  font-size: var(--mantine-font-size-xl);
  font-weight: 600;
  line-height: var(--mantine-line-height-xl);
}

.body {
  padding: var(--mantine-spacing-xs) var(--dialog-padding) var(--dialog-padding);

  &:has(.footer) {
    padding-bottom: 0;
  }
}

.footer {
  position: sticky;
  bottom: 0;
  z-index: 10;
  display: grid;
  gap: var(--mantine-spacing-md);
  margin: var(--mantine-spacing-sm) calc(-1 * var(--dialog-padding)) 0;
  padding: var(--mantine-spacing-lg) var(--dialog-padding) var(--mantine-spacing-xl);
  background: var(--color-surface);
  box-shadow: 0 -0.25rem 0.375rem var(--color-surface);
}

/* A larger dialog can scroll, and the line shows that the content continues below it. */
.body:not([data-size='sm']) .footer {
  margin-top: var(--mantine-spacing-xl);
  box-shadow: 0 -1px var(--color-divider);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: var(--mantine-spacing-sm);
}

/* A bottom sheet on narrow screens. */
@media (width < 36em) {
  .inner {
    align-items: flex-end;
    padding: 0;
  }

  .content {
    --dialog-padding: 1.25rem;

    flex-basis: 100%;
    max-height: 96dvh;
    border-radius: 1.75rem 1.75rem 0 0;
  }

  .buttons > * {
    flex-grow: 1;
  }
}
