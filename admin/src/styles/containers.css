/* The rows scroll inside the card, so the filters, the header and the bulk actions stay in view. */
.card:has(.container-table) {
  max-height: max(420px, var(--content-height));
}

.container-table {
  display: flex;
  flex-direction: column;
  min-height: 0;

  .table-scroll {
    scroll-padding-top: 48px;
  }

  th {
    position: sticky;
    top: 0;
    z-index: 1;
  }

  td {
    height: 57px;
    padding-block: 6px;
  }

  [data-kind='control'] {
    padding-right: 4px;
  }

  .card-footer {
    min-height: 61px;
  }
}

.sort-button {
  display: inline-flex;
  align-items: center;
  gap: 4px;
}

.selection-count {
  padding-inline: 8px;
}
