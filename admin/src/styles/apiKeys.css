.copy-field.input-frame {
  background: var(--page);
  font:
    0.8125rem ui-monospace,
    Menlo,
    Consolas,
    monospace;
}
