.report-description {
  font-size: 1rem;
  white-space: pre-line;
}

.report-photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(240px, 1fr));
  gap: 12px;

  img {
    display: block;
    width: 100%;
    aspect-ratio: 4 / 3;
    border-radius: 14px;
    background: var(--grey-tint);
    object-fit: contain;
  }
}
