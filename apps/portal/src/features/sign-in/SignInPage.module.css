.page {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  min-height: 100dvh;
}

.main {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 2.5rem;
  width: 100%;
  max-width: 27rem;
  margin-inline: auto;
  padding: 2rem 1.5rem;
}

.illustration {
  display: grid;
  grid-template-columns: minmax(0, 27rem);
  place-content: center;
  gap: 0.875rem;
  margin: var(--mantine-spacing-xl);
  padding: var(--mantine-spacing-xxl);
  border-radius: 1.75rem;
  background: var(--color-primary-container);
}

.tagline {
  margin: 0 0 var(--mantine-spacing-xl);
  color: var(--color-primary);
  font-size: 2.5rem;
  font-weight: 600;
  letter-spacing: -0.02em;
  line-height: 1.15;
}

.highlight {
  padding: var(--mantine-spacing-lg);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
}

.codeInput {
  height: 3.75rem;
  font-size: 1.75rem;
  font-weight: 500;
  letter-spacing: 0.3em;
  text-align: center;
}

@media (width < 62em) {
  .page {
    display: block;
  }

  .illustration {
    display: none;
  }
}
