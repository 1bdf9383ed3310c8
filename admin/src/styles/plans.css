@media (width >= 1100px) {
  .list-and-map.plan-routes {
    grid-template-rows: clamp(440px, 100vh - 350px, 720px);
  }
}

.route-list button {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 0 12px;
  width: 100%;
  padding: 12px var(--card-padding);
  border-top: 1px solid var(--border);
  text-align: left;
  outline-offset: -2px;
  overflow-wrap: anywhere;

  &:hover {
    background: var(--page);
  }

  &[aria-pressed='true'] {
    background: var(--green-tint);
  }

  small {
    grid-column: 2;
    color: var(--grey);
    font-size: 0.8125rem;
  }
}

.pending-box {
  color: var(--text-secondary);
  font-size: 20px;
  vertical-align: middle;
}

.swatch {
  width: 10px;
  height: 10px;
  border-radius: 50%;
}
