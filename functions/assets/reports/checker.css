input {
  width: 100%;
  font: inherit;
}
input::file-selector-button {
  min-height: 48px;
  margin-inline-end: 12px;
  padding: 0 20px;
  border: 0;
  border-radius: 14px;
  background: #ff6b35;
  color: var(--text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
[data-outcome='passed'] {
  border: 2px solid var(--success);
}
[data-outcome='passed'] h2 {
  color: var(--success);
}
[data-outcome='failed'] {
  border: 2px solid var(--danger);
}
[data-outcome='failed'] h2 {
  color: var(--danger);
}
dt {
  margin-top: 8px;
  color: var(--text-secondary);
  font-size: 0.875rem;
}
