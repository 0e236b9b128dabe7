button,
select,
textarea,
input[type='datetime-local'],
::file-selector-button {
  min-width: 0;
  padding: 6px;
  border: 1px solid var(--border);
  border-radius: 9px;
  background: var(--card);
  color: inherit;
  font: 12px/18px PlusJakartaSans-Medium;
}

button,
summary {
  color: var(--primary-text);
  font: 12px/18px PlusJakartaSans-SemiBold;
  cursor: pointer;
}

button:hover {
  background: var(--primary-tint);
}

button[aria-busy='true'] {
  cursor: progress;
  animation: pulse 0.6s infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.35;
  }
}

details[open] summary {
  margin-bottom: 8px;
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  white-space: nowrap;
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 9px;
  background: var(--inset);
}

.segments button {
  padding: 4px 7px;
  border: 0;
  border-radius: 7px;
  background: none;
  color: var(--secondary-text);
}

.segments [aria-pressed='true'] {
  background: #0063f8;
  color: #ffffff;
}

.button-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.button-row {
  display: flex;
  gap: 4px;
}

.button-row button {
  flex: auto;
  padding-inline: 2px;
}

.sign-in-code {
  padding: 10px;
  border-radius: 12px;
  background: var(--primary-tint);
  text-align: center;
}

.sign-in-code output {
  color: var(--primary-text);
  font: 28px/36px PlusJakartaSans-Bold;
  letter-spacing: 6px;
  user-select: all;
}
