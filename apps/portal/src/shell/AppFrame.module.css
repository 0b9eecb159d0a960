.frame {
  display: grid;
  grid-template-columns: 16rem minmax(0, 1fr);
  align-items: start;
  /* Continues the sidebar's colour to the end of a long page. */
  background: linear-gradient(to right, var(--color-surface) 16rem, transparent 0);
}

.skipLink {
  position: fixed;
  top: var(--mantine-spacing-md);
  left: var(--mantine-spacing-md);
  z-index: 150;
  padding: var(--mantine-spacing-md) var(--mantine-spacing-xl);
  border-radius: var(--mantine-radius-xl);
  background: var(--color-primary);
  color: var(--color-on-primary);
  font-weight: 500;
  text-decoration: none;

  &:not(:focus) {
    translate: 0 -5rem;
  }
}

.sidebar,
.drawerBody {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--mantine-spacing-lg);
}

.sidebar {
  position: sticky;
  top: 0;
  height: 100dvh;
  padding: var(--mantine-spacing-xl) var(--mantine-spacing-lg);
  overflow-y: auto;
  background: var(--color-surface);
}

.drawer {
  display: flex;
  flex-direction: column;
}

.logo {
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
}

.topBar {
  display: none;
  align-items: center;
  justify-content: space-between;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md) var(--mantine-spacing-sm)
    var(--mantine-spacing-lg);
  background: var(--color-surface);
}

.main {
  display: flex;
  flex-direction: column;
  gap: var(--page-gap);
  width: 100%;
  max-width: 86rem;
  margin-inline: auto;
  padding: 2rem 2.5rem;
  outline: none;

  /* The delay keeps a fast navigation from flickering. */
  &[aria-busy='true'] {
    opacity: 0.6;
    transition: opacity 150ms 250ms;
  }
}

@media (width < 62em) {
  .frame {
    display: block;
    background: none;
  }

  .sidebar {
    display: none;
  }

  .topBar {
    display: flex;
  }

  .main {
    padding: var(--mantine-spacing-xl) var(--page-gap) var(--mantine-spacing-xxl);
  }
}

@media print {
  .frame {
    display: block;
  }

  .sidebar,
  .topBar,
  .skipLink {
    display: none;
  }
}
