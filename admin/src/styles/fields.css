.input-frame,
.field .combobox__control,
select {
  min-height: var(--control-height);
  padding: 0 12px;
  border: 1px solid var(--control-border);
  border-radius: var(--control-radius);
  background-color: var(--card);

  &:focus-within {
    outline: 2px solid var(--blue) !important;
    outline-offset: -1px;
  }

  &[aria-invalid='true'],
  &:has([aria-invalid='true']) {
    border-color: var(--red);
  }
}

select {
  max-width: 100%;
  padding-right: 34px;
  appearance: none;
  text-overflow: ellipsis;
  background: var(--card) url('../assets/chevron.svg') no-repeat right 10px center;
}

.input-frame {
  display: flex;
  align-items: center;
  gap: 8px;
  white-space: nowrap;

  > svg {
    color: var(--text-secondary);
    font-size: 20px;
  }

  input {
    flex: 1;
    align-self: stretch;
    width: 100%;
    min-width: 0;
    border: 0;
    outline: 0;
    background: none;
  }

  input::placeholder {
    color: var(--text-secondary);
  }

  .icon-button {
    margin-right: -11px;
  }
}

input[type='checkbox'],
input[type='radio'] {
  flex: none;
  width: 18px;
  height: 18px;
  accent-color: var(--green);
  vertical-align: middle;
  cursor: pointer;
}

input[role='switch'] {
  width: 42px;
  height: 24px;
  border-radius: 12px;
  appearance: none;
  background: var(--text-secondary) radial-gradient(circle, var(--card) 8.5px, transparent 9.5px) left / 24px
    no-repeat;
  transition: background-position 0.15s;

  &:checked {
    background-color: var(--green);
    background-position: right;
  }
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
  border: 0;

  > label,
  > legend {
    font-weight: 600;
  }

  > legend {
    margin-bottom: 6px;
  }

  > p:empty {
    display: none;
  }
}

.field-row {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: 14px;
}

.field-hint {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.field-error {
  color: var(--red);
  font-size: 0.8125rem;
  font-weight: 600;
}

.choice-grid {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 8px 14px;
}

.choice {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--control-height);
  padding: 6px 12px;
  border: 1px solid var(--control-border);
  border-radius: var(--control-radius);
  cursor: pointer;
  overflow-wrap: anywhere;

  &:has(:checked) {
    border-color: var(--green);
    background: var(--green-tint);
  }

  small {
    display: block;
    color: var(--grey);
    font-size: 0.8125rem;
  }
}

.combobox__value-container {
  gap: 4px;
  padding: 4px 0;
}

.combobox__placeholder,
.combobox__indicator {
  color: var(--text-secondary);
}

.combobox__multi-value {
  gap: 4px;
  padding: 3px 6px 3px 10px;
  border-radius: 8px;
  background: var(--grey-tint);
  font-weight: 600;
}

.combobox__menu {
  margin: 4px 0;
  padding: 4px;
  border: 1px solid var(--border);
  border-radius: var(--control-radius);
  background: var(--card);
  box-shadow: var(--overlay-shadow);
}

.combobox__option,
.combobox__menu-notice {
  padding: 9px 10px;
  border-radius: 8px;
}

.combobox__option--is-focused {
  background: var(--green-tint);
}

.segmented-filter {
  display: flex;
  padding: 4px;
  border-radius: 14px;
  background: var(--grey-tint);
  box-shadow: inset 0 0 0 1px var(--border);

  button {
    min-height: 36px;
    padding: 0 14px;
    border-radius: 10px;
    color: var(--grey);
    font-weight: 600;
    white-space: nowrap;
  }

  [aria-pressed='true'] {
    background: var(--card);
    box-shadow: 0 1px 3px rgb(15 23 42 / 0.18);
    color: var(--text);
  }
}

.filter-bar {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  padding: 16px var(--card-padding);

  select {
    max-width: 220px;
  }
}

.search-filter {
  flex: 1 1 260px;
  max-width: 480px;
  margin-right: auto;
}
