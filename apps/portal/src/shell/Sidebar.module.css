.navigation {
  display: grid;
  gap: 0.1875rem;
}

.link {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-md);
  min-height: 2.875rem;
  padding-inline: 0.875rem;
  border-radius: var(--mantine-radius-md);
  color: var(--color-text-muted);
  font-size: 0.9375rem;
  text-decoration: none;

  &:hover {
    background: var(--color-background);
  }

  &[aria-current='page'] {
    background: var(--color-primary-container);
    color: var(--color-primary);
    font-weight: 600;
  }
}

.text {
  display: grid;
  flex: 1;
  min-width: 0;
}

.child,
.account {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-md);
  padding: 0.625rem var(--mantine-spacing-md);
  border-radius: 1rem;
}

.switcher {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  border-radius: 1rem;
  background: var(--color-background);
}

.account {
  margin-top: auto;
}

button.child:hover,
.account:hover {
  background: var(--color-surface-muted);
}
