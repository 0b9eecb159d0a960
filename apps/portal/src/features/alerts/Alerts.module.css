.urgentBanners {
  position: sticky;
  top: var(--mantine-spacing-md);
  z-index: 50;

  & > * {
    box-shadow: var(--mantine-shadow-md);
  }

  /* In a short window, it would cover most of the page. */
  @media (height < 32em) {
    position: static;
  }

  @media print {
    display: none;
  }
}

/* Keeps a focused control clear of the banner. */
:root:has(.urgentBanners) {
  scroll-padding-top: 11rem;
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

/* The label holds the child's name, so it must be able to wrap. */
.callButton {
  display: inline-flex;
  align-items: center;
  max-width: 100%;
  height: auto;
  min-height: var(--button-height);
}

.callButtonLabel {
  padding-block: var(--mantine-spacing-sm);
  line-height: 1.25;
  text-align: start;
  white-space: normal;
  overflow-wrap: anywhere;
}

.eventBullet {
  background: var(--color-primary);
}
