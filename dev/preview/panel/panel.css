/* The app's document loads this file too, so every selector starts with a class of the preview page. */
.preview-page {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 0 44px;
  overflow-y: auto;
  padding: 0 28px;
}

.preview-page button:enabled,
.preview-page summary {
  cursor: pointer;
}

.preview-page svg {
  flex: none;
}

.panel {
  display: grid;
  flex: 1;
  gap: 18px;
  min-width: 0;
  max-width: 860px;
  margin: auto 0;
  padding: 22px 0;
  font-size: 14px;
}

.panel h1 {
  font-size: 22px;
  font-weight: 600;
  line-height: 28px;
}

.panel p,
.panel time,
.panel summary {
  color: var(--text-muted);
  font-size: 13px;
}

.panel-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.panel-header > div {
  flex: 1 0 auto;
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(360px, 100%), 1fr));
  gap: 12px;
}

.panel-columns > div {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.panel-card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px 18px 16px;
  border-radius: 22px;
  background: var(--surface);
}

.panel-card:last-child {
  flex: 1;
}

.panel-card > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  min-height: 36px;
  color: var(--primary);
}

.panel-card h2 {
  flex: 1 0 auto;
  color: var(--text);
  font-size: 16px;
  font-weight: 600;
}

.panel-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.panel-row > * {
  flex: 1 1 auto;
}

.panel-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  height: 36px;
  padding: 0 14px;
  border: 0;
  border-radius: 18px;
  background: var(--primary-container);
  color: var(--primary);
  font: inherit;
  font-size: 13px;
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
}

.panel-button[data-variant='primary'] {
  background: var(--primary);
  color: var(--on-primary);
}

.panel-button[data-variant='danger'] {
  background: var(--urgent-container);
  color: var(--urgent);
}

.panel-button:hover {
  filter: brightness(0.96);
}

.panel-button:active {
  filter: brightness(0.88);
}

.panel-button:disabled {
  background: var(--surface-muted);
  color: var(--text-muted);
  filter: none;
}

.panel-link {
  padding: 0;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 500;
  text-align: left;
}

.panel-link:hover {
  text-decoration: underline;
}

.panel-input {
  min-width: 0;
  height: 36px;
  padding: 0 10px;
  border: 1px solid var(--divider);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-size: 13px;
}

.panel-input:is(select) {
  padding-right: 30px;
  background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='10' height='6' fill='none' stroke='%23857f74' stroke-width='1.5'%3E%3Cpath d='m1 1 4 4 4-4'/%3E%3C/svg%3E")
    no-repeat right 12px center var(--surface);
  appearance: none;
}

.panel-segments {
  display: flex;
  padding: 3px;
  border-radius: 13px;
  background: var(--surface-muted);
}

.panel-segments button {
  flex: 1 1 auto;
  min-height: 30px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: none;
  color: var(--text-muted);
  font: inherit;
  font-size: 13px;
  font-weight: 500;
}

.panel-segments button[aria-pressed='true'] {
  background: var(--surface);
  color: var(--text);
}

.panel-badge {
  padding: 5px 12px;
  border-radius: 16px;
  background: var(--star-container);
  color: var(--on-star-container);
  font-size: 13px;
  font-weight: 600;
}

.panel-avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  font-weight: 600;
}

.panel-list {
  padding: 0;
  list-style: none;
}

.panel-list[data-scrollable] {
  max-height: 168px;
  overflow-y: auto;
}

.panel-list li {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 7px 0;
}

.panel-list li + li {
  border-top: 1px solid var(--divider);
}

.panel-list li > div {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}

@media (max-width: 860px) {
  .preview-page {
    flex-direction: column;
    align-items: stretch;
    justify-content: flex-start;
    padding: 0 12px;
  }
}
