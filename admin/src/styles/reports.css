.report-description {
  font-size: 1rem;
  white-space: pre-line;
}

.report-photos {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;

  img {
    display: block;
    max-width: 100%;
    max-height: 400px;
    border-radius: 14px;
  }
}
