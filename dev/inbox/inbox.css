body {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 1200px;
  height: 100vh;
  margin: 0 auto;
  padding: 24px;
}

header {
  display: flex;
  align-items: center;
  gap: 14px;
}

h1 {
  font-size: 22px;
  font-weight: 600;
}

h2 {
  font-size: 19px;
  font-weight: 600;
  overflow-wrap: anywhere;
}

p,
time,
summary {
  color: var(--text-muted);
  font-size: 14px;
}

main {
  display: grid;
  flex: 1;
  grid-template-columns: 360px minmax(0, 1fr);
  grid-template-rows: minmax(0, 1fr);
  gap: 16px;
  min-height: 0;
}

nav,
article,
.empty-state {
  border-radius: 22px;
  background: var(--surface);
}

nav {
  overflow-y: auto;
  padding: 8px;
}

nav a {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 2px 12px;
  padding: 12px 14px;
  border-radius: 14px;
  color: inherit;
  text-decoration: none;
}

nav a:hover {
  background: var(--background);
}

nav a[aria-current='true'] {
  background: var(--primary-container);
}

nav span {
  color: var(--text-muted);
  font-size: 14px;
}

nav strong {
  grid-column: 1 / -1;
  font-weight: 500;
}

nav span,
nav strong {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

article {
  display: flex;
  flex-direction: column;
  padding: 20px;
}

iframe {
  flex: 1;
  width: 100%;
  min-height: 240px;
  margin: 16px 0 12px;
  border: 0;
  border-radius: 14px;
  background: white;
}

summary {
  cursor: pointer;
}

pre {
  max-height: 30vh;
  margin: 8px 0 0;
  overflow-y: auto;
  font-size: 13px;
  white-space: pre-wrap;
}

.empty-state {
  display: grid;
  grid-area: 1 / 1 / -1 / -1;
  place-content: center;
  gap: 6px;
  padding: 32px;
  text-align: center;
}

.empty-state svg {
  width: 88px;
  margin: 0 auto 10px;
  padding: 22px;
  border-radius: 28px;
  background: var(--primary-container);
  fill: var(--primary);
}

@media (max-width: 800px) {
  body {
    height: auto;
    padding: 16px;
  }
  main {
    grid-template: fit-content(240px) 80vh / minmax(0, 1fr);
  }
}
