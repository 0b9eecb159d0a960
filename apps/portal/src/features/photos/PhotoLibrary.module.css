.photo {
  position: relative;
  display: grid;
}

.deleteButton {
  position: absolute;
  top: 0;
  right: 0;

  @media (hover: hover) {
    .photo:not(:hover, :focus-within) & {
      opacity: 0;
    }
  }
}
