.site-editor {
  display: grid;
  gap: var(--gap);

  .map-frame {
    min-height: 400px;
  }

  @media (width >= 800px) {
    grid-template-columns: 340px 1fr;
  }
}
