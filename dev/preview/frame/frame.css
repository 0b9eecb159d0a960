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
  position: relative;
  box-sizing: content-box;
  overflow: hidden;
  border: 10px solid #171c20;
  border-radius: 54px;
  background: var(--background);
  box-shadow:
    0 0 0 2px #5a636a,
    0 18px 44px #1f2a3333;
}

.frame-bezel[data-size='small'],
.frame-bezel[data-size='tablet'] {
  border-radius: 26px;
}

.frame-screen {
  position: absolute;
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
  }
}
