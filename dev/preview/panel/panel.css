.panel {
  --panel-border: #2a2e34;
  --panel-control: #24282d;
  --panel-secondary: #a5adb7;
  --panel-accent: #2ed373;
  flex: none;
  width: 360px;
  overflow-y: auto;
  border-left: 1px solid var(--panel-border);
  background: #111315;
  font-size: 14px;
  scrollbar-width: thin;
}

.panel header {
  display: grid;
  grid-template-columns: 36px 1fr;
  align-items: center;
  gap: 12px;
  padding: 20px;
}

.panel h1 {
  font-size: 20px;
}

.panel header p {
  grid-column: 1 / -1;
  line-height: 1.7;
}

.panel p,
.readout {
  color: var(--panel-secondary);
}

.panel kbd {
  padding: 1px 6px;
  border-radius: 5px;
  background: var(--panel-control);
  color: #eef1f4;
  font: inherit;
}

.panel a {
  color: var(--panel-accent);
}

.panel details {
  border-top: 1px solid var(--panel-border);
}

.panel summary {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 13px 20px;
  color: var(--panel-secondary);
  font: 15px Outfit-Medium;
  cursor: pointer;
}

.panel summary span {
  flex: 1;
  color: #eef1f4;
}

.panel details[open] summary .glyph:first-child {
  color: var(--panel-accent);
}

.panel details[open] summary .glyph:last-child {
  transform: rotate(180deg);
}

.section-body {
  display: grid;
  grid-template-columns: 100%;
  gap: 8px;
  padding: 0 20px 16px;
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 28px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.actions :is(button, input),
.field select,
.panel ::file-selector-button {
  height: 32px;
  padding: 0 11px;
  border: 0;
  border-radius: 8px;
  background: var(--panel-control);
  color: inherit;
  font: inherit;
}

.actions input {
  flex: 1;
}

.field select {
  width: 180px;
}

.actions button:enabled:hover {
  background: #343a41;
}

.actions button:disabled {
  opacity: 0.45;
  cursor: default;
}

.field [role='switch'] {
  width: 36px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  appearance: none;
  background: radial-gradient(circle at 10px, #ffffff 7px, #41464e 8px);
  cursor: pointer;
}

.field [role='switch']:checked {
  background: radial-gradient(circle at 26px, #04210f 7px, var(--panel-accent) 8px);
}
