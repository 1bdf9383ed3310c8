.statistics-filters {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;

  select {
    max-width: 180px;
  }
}

.input-frame.period-dates {
  margin-right: auto;

  input {
    width: auto;
  }
}

.period-error {
  order: 1;
  width: 100%;
}
