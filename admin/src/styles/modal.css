.ReactModal__Body--open {
  overflow: hidden;
}

.modal-overlay {
  position: fixed;
  inset: 0;
  z-index: 20;
  display: grid;
  padding: 24px;
  overflow-y: auto;
  background: rgb(2 6 23 / 0.6);
}

.modal {
  width: min(580px, 100%);
  margin: auto;
  border-radius: 24px;
  outline: 0;
  background: var(--card);
  box-shadow:
    0 0 0 1px var(--border),
    var(--overlay-shadow);
}

.modal-wide {
  width: min(960px, 100%);
}

.modal-header {
  display: flex;
  align-items: start;
  justify-content: space-between;
  gap: 16px;
  padding: 22px 24px 16px;

  .icon-button {
    margin: -8px -10px 0 0;
  }
}

.modal-body {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 0 24px 20px;
}

.modal-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: 12px 8px;
  padding: 14px 24px;
  border-top: 1px solid var(--border);

  .notice {
    width: 100%;
  }

  > p {
    margin-right: auto;
    color: var(--amber);
    font-weight: 600;
  }
}
