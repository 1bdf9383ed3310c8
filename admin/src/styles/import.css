.drop-zone {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 340px;
  padding: 24px;
  border: 2px dashed var(--control-border);
  border-radius: 20px;
  background: var(--card);
  text-align: center;
  cursor: pointer;

  &:hover,
  &[data-drag-over='true'] {
    border-color: var(--green);
  }

  &:has(:focus-visible) {
    outline: 2px solid var(--blue);
    outline-offset: 2px;
  }

  .icon-tile {
    width: 64px;
    height: 64px;
    margin-bottom: 8px;
    border-radius: 20px;
    font-size: 32px;
  }

  strong {
    font-size: 1.125rem;
  }

  u {
    color: var(--green);
    text-underline-offset: 3px;
  }
}

.import-counts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(120px, 1fr));
  gap: 12px;

  li {
    padding: 10px 14px;
    border-radius: var(--control-radius);
  }

  strong {
    display: block;
    color: var(--text);
    font-size: 1.375rem;
    font-weight: 800;
  }
}

.card-body.option-grid {
  grid-template-columns: repeat(auto-fill, minmax(210px, 1fr));

  select:has([value='']:checked) {
    color: var(--text-secondary);
  }
}
