.map-frame {
  position: relative;
  flex: 1;
  min-height: 320px;
  /* Keeps Leaflet's z-indexes below modals. */
  isolation: isolate;

  .map {
    position: absolute;
    inset: 0;
    background: var(--map);
    font: inherit;
    outline-offset: -2px;
  }

  .over-dot {
    cursor: pointer;
  }

  &:has(.map-crosshair) .map {
    cursor: crosshair;
  }

  .modal & {
    overflow: hidden;
    border: 1px solid var(--border);
    border-radius: 16px;
  }

  .leaflet-background-pane {
    z-index: 300;
    pointer-events: none;
  }

  .leaflet-dots-pane {
    z-index: 450;
    pointer-events: none;
  }

  .leaflet-bar {
    overflow: hidden;
    border: 1px solid var(--control-border);
    border-radius: 10px;
  }

  .map .leaflet-bar a {
    border-color: var(--border);
    background: var(--card);
    color: var(--text);
    font-family: inherit;
    font-weight: 400;
    outline-offset: -3px;
  }

  .leaflet-control-scale {
    margin: 0 0 12px 16px;
  }

  .leaflet-control-scale-line {
    border-width: 0 1px 1px;
    background: none;
    color: var(--grey);
    font-size: 0.6875rem;
    text-shadow: none;
  }

  .map .leaflet-control-attribution {
    padding: 2px 18px 2px 8px;
    background: var(--card);
    color: var(--grey);
    font-size: 0.6875rem;

    &:empty {
      display: none;
    }

    a {
      color: inherit;
      text-decoration: underline;
    }
  }

  .leaflet-popup-content-wrapper,
  .leaflet-popup-tip {
    background: var(--card);
    color: var(--text);
  }

  .leaflet-popup-content {
    margin: 0;
    font-size: inherit;

    p {
      margin: 0;
    }

    a {
      color: var(--blue);
    }
  }
}

.map-popup {
  display: grid;
  gap: 14px;
  padding: 14px;

  .summary {
    padding-right: 28px;
  }

  .icon-button {
    position: absolute;
    top: 4px;
    right: 4px;
  }
}

.map-popup-item {
  display: grid;
  gap: 6px;
}

.map-marker {
  svg,
  span {
    position: absolute;
    translate: -50% -50%;
  }

  svg {
    width: 32px;
    height: 32px;
    padding: 5px;
    border: 2px solid white;
    border-radius: 10px;
    background: var(--sidebar);
    color: white;
  }

  span {
    max-width: 180px;
    padding: 1px 7px;
    overflow: hidden;
    border-radius: 6px;
    color: var(--text);
    font-size: 0.75rem;
    font-weight: 700;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  /* A zone's label has no icon. An outline hides fewer containers than a background would. */
  span:first-child {
    font-size: 0.8125rem;
    -webkit-text-stroke: 5px var(--card);
    paint-order: stroke;
  }

  svg + span {
    top: 28px;
    background: var(--card);
    box-shadow: 0 0 0 1px var(--border);
  }
}

/* Marks the position that Enter picks. */
.map-crosshair {
  position: absolute;
  top: 50%;
  left: 50%;
  z-index: 1000;
  display: none;
  font-size: 32px;
  translate: -50% -50%;
  pointer-events: none;

  .map:focus-visible ~ & {
    display: block;
  }
}
