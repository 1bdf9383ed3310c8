.card {
  display: flex;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 1px 2px rgb(15 23 42 / 0.04);
}

.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  min-height: 64px;
  padding: 16px var(--card-padding);
}

.card-body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding: 0 var(--card-padding) var(--card-padding);
}

.card-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 8px var(--card-padding);
  border-top: 1px solid var(--border);

  &.centered {
    justify-content: center;
  }
}

.stat-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(165px, 1fr));
  gap: 16px;
}

.stat-card {
  position: relative;
  display: grid;
  grid-template-columns: 1fr auto;
  align-content: start;
  align-items: center;
  padding: 14px 16px 16px;

  .icon-tile {
    width: 34px;
    height: 34px;
    border-radius: 10px;
  }

  &:has(a):hover {
    border-color: var(--text-secondary);
  }

  a {
    color: inherit;
    text-decoration: none;
  }

  /* Extends the link over the whole card. */
  a::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}

.stat-label {
  color: var(--grey);
  font-weight: 600;
}

.stat-value {
  grid-column: 1 / -1;
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.3;
}

.stat-caption {
  grid-column: 1 / -1;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.icon-tile,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
}

.icon-tile {
  font-size: 20px;
}

.avatar {
  font-weight: 700;
  text-transform: uppercase;
}

.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 5px;
  padding: 3px 9px 3px 7px;
  border-radius: 8px;
  font-size: 0.75rem;
  font-weight: 700;
  vertical-align: middle;
  white-space: nowrap;

  svg {
    font-size: 14px;
  }
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: var(--control-radius);
  font-weight: 500;
  overflow-wrap: anywhere;

  svg {
    font-size: 20px;
  }

  a {
    color: inherit;
    font-weight: 700;
  }
}

.empty-state {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 14px;
  padding: 40px var(--card-padding);
  text-align: center;

  .card-header + & {
    padding-top: 12px;
  }

  .icon-tile {
    width: 52px;
    height: 52px;
    border-radius: 16px;
    font-size: 26px;
  }

  > .spinner {
    color: var(--green);
  }

  .progress-bar {
    width: min(360px, 100%);
  }

  p {
    max-width: 56ch;
  }
}

.error-state {
  margin: auto;
}

.empty-state-title {
  font-size: 1rem;
  font-weight: 700;
}

.bar {
  display: block;
  height: 8px;
  overflow: hidden;
  border-radius: 4px;
  background: var(--border);

  > span {
    display: block;
    height: 100%;
    border-radius: inherit;
    background: var(--accent);
  }
}

.progress-bar {
  min-width: 180px;

  > span {
    transition: width 0.3s;
  }

  &:not([aria-valuenow]) > span {
    width: 30%;
    animation: slide 1.2s ease-in-out infinite;
  }
}

@keyframes slide {
  from {
    translate: -100%;
  }
  to {
    translate: 340%;
  }
}

.progress-caption {
  margin-bottom: 4px;
  font-size: 0.8125rem;
}

.fill-level {
  display: inline-grid;
  grid-template-columns: 72px 2.4rem;
  align-items: center;
  gap: 8px;
  font-weight: 700;
  text-align: right;
}

.legend {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 4px 14px;
  color: var(--grey);
  font-size: 0.8125rem;

  li {
    display: flex;
    align-items: center;
    gap: 6px;
  }
}
