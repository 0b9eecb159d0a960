/* On a phone, scrollbars take no space. */
body:has(> .system-status-bar) * {
  scrollbar-width: none;
}

/* A double tap selects no text on a phone. Inputs stay selectable. */
body:has(> .system-status-bar) {
  user-select: none;
}

/* A multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* react-native-web puts modals at z-index 9999. */
.system-status-bar,
.system-home-bar,
.system-toast {
  position: fixed;
  z-index: 10000;
  font:
    600 15px/20px Lexend_600SemiBold,
    system-ui,
    sans-serif;
  font-synthesis: none;
  pointer-events: none;
}

/* Blending gives dark marks on a light screen and light marks on a dark one. */
.system-status-bar,
.system-home-bar {
  color: #e0e0e0;
  mix-blend-mode: difference;
}

.system-status-bar {
  inset: 0 7% auto 9%;
  display: flex;
  align-items: center;
  gap: 6px;
}

.system-status-bar::before {
  content: attr(data-time);
  flex: 1;
}

.system-home-bar {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.system-toast {
  inset: 52px 16px auto;
  display: flex;
  align-items: center;
  gap: 8px;
  width: fit-content;
  margin: auto;
  padding: 12px 20px 12px 14px;
  border-radius: 24px;
  background: #2c3136;
  box-shadow: 0 6px 24px #0003;
  color: white;
}

.system-toast svg {
  flex: none;
}

.system-dialog {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0007;
}

.system-dialog form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 8px;
  width: 248px;
  padding: 20px;
  border-radius: 24px;
  background: white;
  color: #1c1c1e;
  color-scheme: light;
  font:
    17px system-ui,
    sans-serif;
}

.system-dialog h2 {
  grid-column: 1 / -1;
  margin: 0;
  font-size: 17px;
}

.system-dialog input,
.system-dialog button {
  box-sizing: border-box;
  width: 100%;
  height: 48px;
  padding: 0 14px;
  border: 0;
  border-radius: 14px;
  background: #efeff2;
  color: inherit;
  font: inherit;
}

.system-dialog input {
  grid-column: 1 / -1;
}

.system-dialog button[type='submit'] {
  background: #0a64d8;
  color: white;
}
