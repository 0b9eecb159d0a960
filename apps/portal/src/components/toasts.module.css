.toast {
  padding: var(--mantine-spacing-md) var(--mantine-spacing-md) var(--mantine-spacing-md)
    var(--mantine-spacing-lg);
  border: 1px solid var(--color-divider);
  border-radius: var(--mantine-radius-lg);
  box-shadow: var(--mantine-shadow-md);
}

[data-mantine-color-scheme='dark'] .toast {
  border-color: var(--color-outline);
  background: var(--color-surface-muted);
}

.icon {
  background: none;
}

.message {
  color: var(--color-text);
  font-size: 0.9375rem;
}
