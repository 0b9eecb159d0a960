@font-face {
  font-family: Lexend;
  font-weight: 100 900;
  src: url('lexend.woff2');
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  grid-template-columns: 15rem minmax(0, 1fr);
  color-scheme: light dark;
  background: var(--background);
  color: var(--text);
  font-family: Lexend, sans-serif;
}

h1,
h2,
h3 {
  font-size: 1.375rem;
  font-weight: 600;
}

a,
p {
  color: var(--textMuted);
  font-size: 0.875rem;
  text-decoration: none;
}

a:hover {
  color: var(--primary);
}

nav {
  position: sticky;
  top: 0;
  display: grid;
  align-content: start;
  gap: 0.5rem;
  height: 100vh;
  padding: 2rem 1.5rem;
  overflow-y: auto;
  background: var(--surface);

  h2 {
    margin-top: 1rem;
    font-size: 1rem;
  }
}

section {
  display: flex;
  flex-wrap: wrap;
  gap: 1rem;
  padding: 2rem;

  h2 {
    width: 100%;
  }
}

article {
  max-width: 100%;
  padding: 1.25rem;
  border-radius: 22px;
  background: var(--surface);

  h3 {
    margin-bottom: 0.75rem;
    font-size: 1rem;
  }

  div {
    display: flex;
    gap: 0.75rem;
    overflow-x: auto;
  }

  img {
    display: block;
    height: 16rem;
    /* A very tall image is cropped to its top. */
    min-width: 7.5rem;
    margin-bottom: 0.375rem;
    border: 1px solid var(--divider);
    border-radius: 10px;
    object-fit: cover;
    object-position: top;
  }
}
