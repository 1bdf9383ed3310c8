.two-columns.settings {
  align-items: start;
  max-width: 1200px;
}
