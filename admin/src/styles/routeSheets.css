@page {
  margin: 15mm;
}

@media print {
  .stack.route-sheets {
    --card-padding: 0px;
    display: block;

    .card {
      display: block;
      border: 0;
      border-radius: 0;
      box-shadow: none;
    }

    .card + .card {
      break-before: page;
    }

    .table-scroll {
      overflow: visible;
    }

    tr {
      break-inside: avoid;
    }

    td {
      padding-block: 4px;
      font-size: 10pt;
    }
  }
}
