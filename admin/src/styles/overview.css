.step-number {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  font-weight: 800;
}

.overview-map-row,
.overview-lists {
  display: grid;
  gap: var(--gap);
}

.status-breakdown {
  overflow-y: auto;

  [data-kind='number'] {
    padding-left: 4px;
  }
}

@media (width >= 1100px) {
  .overview-map-row {
    grid-template: clamp(440px, 100vh - 280px, 720px) / 2.4fr minmax(340px, 1fr);
  }

  .overview-lists {
    grid-template-columns: 1fr 1fr;
  }
}

@media (width >= 1800px) {
  .overview-lists {
    grid-template-columns: repeat(4, 1fr);
  }
}
