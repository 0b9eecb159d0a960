.frame {
  position: relative;
  display: grid;
  place-items: center;
  overflow: hidden;
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface-muted);
  isolation: isolate;
}

.attribution {
  position: absolute;
  right: 0.625rem;
  bottom: 0.625rem;
  padding-inline: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-xl);
  background: var(--color-surface);
  color: var(--color-text-muted);
  font-size: 0.6875rem;
  line-height: 1.5rem;
  text-decoration: none;
}

.notice {
  position: absolute;
  top: var(--mantine-spacing-md);
  left: var(--mantine-spacing-md);
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-xs);
  /* Leaves the zoom buttons uncovered. */
  max-width: calc(100% - 4.5rem);
  padding: 0.375rem 0.375rem 0.375rem var(--mantine-spacing-lg);
  border-radius: var(--mantine-radius-md);
  background: var(--color-surface);
}
