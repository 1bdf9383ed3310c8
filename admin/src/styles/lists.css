.table-scroll {
  position: relative;
  overflow: auto;
  outline-offset: -2px;
}

table {
  width: 100%;
  border-spacing: 0;
}

th,
td {
  padding: 10px 12px;
  text-align: left;

  &:first-child {
    padding-left: var(--card-padding);
  }

  &:last-child {
    padding-right: var(--card-padding);
  }

  &[data-kind='number'] {
    text-align: right;
    white-space: nowrap;
  }

  &[data-kind='control'] {
    width: 1%;
    padding-block: 0;
    white-space: nowrap;
  }
}

th {
  border-block: 1px solid var(--border);
  background: var(--page);
  color: var(--grey);
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}

.card > .table-scroll:first-child th {
  border-top: 0;
}

tr + tr td {
  border-top: 1px solid var(--border);
}

tbody tr:hover {
  background: var(--page);
}

.pagination {
  margin-left: auto;
}

.row-list > li {
  display: flex;
  align-items: center;
  gap: 14px;
  min-height: 64px;
  padding: 10px var(--card-padding);
  border-top: 1px solid var(--border);

  > .summary {
    flex: 1;
  }

  > time {
    color: var(--text-secondary);
  }
}

.summary {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 6rem;
  overflow-wrap: anywhere;
}

.summary-title {
  font-weight: 700;

  a {
    color: var(--text);
    text-decoration: none;
  }

  a:hover {
    color: var(--blue);
    text-decoration: underline;
  }
}

.summary-subtitle {
  display: -webkit-box;
  overflow: hidden;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.fact-list {
  > div {
    display: flex;
    justify-content: space-between;
    gap: 16px;
    padding: 11px var(--card-padding);
    border-top: 1px solid var(--border);
  }

  dt {
    flex: none;
    color: var(--text-secondary);
  }

  dd {
    font-weight: 600;
    text-align: right;
    overflow-wrap: anywhere;
  }
}
