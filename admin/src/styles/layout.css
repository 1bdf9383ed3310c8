.console-layout {
  --header-height: 80px;
  --page-padding: 28px;
  /* The height of a card that fills the window below the header. */
  --content-height: calc(100vh - var(--header-height) - 2 * var(--page-padding));
  display: grid;
  grid-template: var(--header-height) 1fr / 260px minmax(0, 1fr);
  min-height: 100vh;
}

.skip-link {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 10;

  &:not(:focus) {
    translate: 0 -200%;
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: white;
  font-size: 1.25rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}

.sidebar {
  grid-row: 1 / -1;
  background: var(--sidebar);
  color: #a3b1c6;

  nav {
    position: sticky;
    top: 0;
    max-height: 100vh;
    padding: 0 16px 12px;
    overflow: hidden auto;
  }

  .brand {
    height: var(--header-height);
    padding-left: 8px;
  }

  a {
    position: relative;
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 40px;
    margin-bottom: 2px;
    padding: 0 14px;
    border-radius: 12px;
    color: #cbd5e1;
    font-weight: 600;
    text-decoration: none;
    outline-color: white;
  }

  a:hover {
    background: #1e293b;
    color: white;
  }

  a[aria-current] {
    background: #15803d;
    color: white;
  }

  svg {
    font-size: 20px;
  }

  ul {
    margin-bottom: 14px;
  }
}

.navigation-title {
  padding: 4px 14px 6px;
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.navigation-count {
  margin-left: auto;
  padding: 1px 8px;
  border-radius: 10px;
  background: #334155;
  color: white;
  font-size: 0.75rem;
}

.header {
  display: flex;
  align-items: center;
  gap: 20px;
  padding: 0 var(--page-padding);
  border-bottom: 1px solid var(--border);
  background: var(--card);

  h1 {
    margin-right: auto;
    white-space: nowrap;
  }

  .summary {
    max-width: 320px;
  }
}

.page {
  display: flex;
  flex-direction: column;
  gap: var(--gap);
  padding: var(--page-padding);
  outline: 0;
}

.page-toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 20px;
}

.page-description {
  flex: 1 1 280px;
  color: var(--grey);
  font-size: 0.9375rem;
}

.detail-heading {
  display: flex;
  flex: 1 1 320px;
  align-items: center;
  gap: 14px;

  .icon-button {
    border: 1px solid var(--control-border);
    background: var(--card);
  }
}

.detail-title {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 10px;

  h2 {
    font-size: 1.25rem;
  }
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--gap);
  min-width: 0;
}

.two-columns,
.detail-columns,
.list-and-map {
  display: grid;
  gap: var(--gap);
}

.list-and-map {
  ul {
    overflow-y: auto;
  }
}

@media (width >= 1100px) {
  .two-columns {
    grid-template-columns: 1fr 1fr;
  }

  .detail-columns {
    grid-template-columns: 2fr minmax(320px, 1fr);
    align-items: start;
  }

  .list-and-map {
    grid-template:
      max(440px, var(--content-height) - var(--control-height) - var(--gap)) / minmax(360px, 1fr)
      2.4fr;
  }
}

@media screen and (width < 900px) {
  .console-layout {
    --page-padding: 16px;
    grid-template-columns: 64px minmax(0, 1fr);
  }

  .sidebar {
    nav {
      padding-inline: 8px;
    }

    .brand,
    .navigation-label,
    .navigation-title {
      font-size: 0;
    }
  }

  .navigation-count {
    position: absolute;
    top: -4px;
    right: -6px;
  }
}

@media print {
  .console-layout {
    display: block;
  }

  .sidebar,
  .header,
  .page-toolbar,
  .skip-link,
  .Toastify {
    display: none;
  }

  .page {
    padding: 0;
  }
}
