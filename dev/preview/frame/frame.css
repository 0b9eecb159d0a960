.frame-column {
  position: sticky;
  top: 0;
  display: grid;
  flex: none;
  place-content: center;
  justify-items: center;
  gap: 16px;
  height: 100vh;
}

.frame-bezel {
  --screen-radius: 44px;
  position: relative;
  margin: 10px;
}

.frame-bezel[data-size='small'],
.frame-bezel[data-size='tablet'] {
  --screen-radius: 16px;
}

.frame-bezel::after {
  content: '';
  position: absolute;
  inset: -10px;
  border: 10px solid #171c20;
  border-radius: calc(var(--screen-radius) + 10px);
  box-shadow:
    0 0 0 2px #5a636a,
    0 10px 32px #1f2a332b;
  pointer-events: none;
}

.frame-screen {
  position: absolute;
  overflow: hidden;
  border-radius: var(--screen-radius);
  transform-origin: top left;
}

.frame-screen iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.frame-home-screen,
.frame-banner {
  position: absolute;
  display: flex;
  align-items: center;
  border: 0;
  color: var(--text);
  font: inherit;
  overflow-wrap: anywhere;
}

.frame-screen strong {
  display: block;
  font-weight: 600;
}

.frame-home-screen {
  inset: 0;
  flex-direction: column;
  justify-content: center;
  gap: 8px;
  background: linear-gradient(160deg, var(--primary-container), var(--blue), var(--purple));
}

.frame-banner {
  inset: 50px 10px auto;
  gap: 12px;
  padding: 14px;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 8px 32px #0004;
  text-align: left;
}

@media (max-width: 860px) {
  .frame-column {
    position: static;
    height: auto;
    padding-top: 20px;
  }
}
