.row {
  /* A transform makes the row the containing block of the link in Safari too. */
  transform: translate(0);

  &:hover {
    background: color-mix(in srgb, transparent, var(--color-text) 4%);
  }
}

.link {
  color: inherit;
  font-weight: 500;
  text-decoration: none;

  /* Extends the hit area over the row. */
  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}
