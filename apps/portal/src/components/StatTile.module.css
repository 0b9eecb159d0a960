.tile {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-width: 0;
  padding: 0.875rem;
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);

  @media (width < 30em) {
    flex-direction: column;
    align-items: stretch;
    gap: var(--mantine-spacing-xs);
    padding-inline: var(--mantine-spacing-lg);
  }
}

.leading {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
}

.text {
  min-width: 0;
}

.value {
  font-size: var(--mantine-font-size-xl);
  font-weight: 600;
  line-height: var(--mantine-line-height-xl);
}
