.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 18px;
  border-radius: var(--control-radius);
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;

  svg,
  .spinner {
    width: 18px;
    height: 18px;
  }

  &:hover {
    filter: brightness(0.96);
  }

  &:active {
    filter: brightness(0.9);
  }
}

.button-primary {
  background: var(--green);
  color: var(--text-on-fill);
}

.button-danger {
  background: var(--red);
  color: var(--text-on-fill);
}

.button-secondary {
  border: 1px solid var(--control-border);
  background: var(--card);
  color: var(--text);
}

.button-text {
  min-height: 32px;
  padding: 0 10px;
  color: var(--green);

  &:hover {
    background: var(--green-tint);
    filter: none;
  }
}

.icon-button {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 10px;
  color: var(--grey);
  font-size: 20px;
  vertical-align: middle;

  &:hover {
    background: var(--grey-tint);
    color: var(--text);
  }

  &:active {
    background: var(--border);
  }
}

button:disabled {
  opacity: 0.4;
  pointer-events: none;
}

.spinner {
  width: 28px;
  height: 28px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
