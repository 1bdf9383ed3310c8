CREATE TABLE addresses (
  id INTEGER PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  address TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  UNIQUE (org_id, address, lat, lng)
) STRICT;

-- An R*Tree stores 32-bit floats, so it only selects candidates; addresses holds the exact position.
CREATE VIRTUAL TABLE address_bounds USING rtree (id, min_lat, max_lat, min_lng, max_lng);

CREATE TRIGGER addresses_after_insert AFTER INSERT ON addresses BEGIN
  INSERT INTO address_bounds VALUES (new.id, new.lat, new.lat, new.lng, new.lng);
END;

CREATE TRIGGER addresses_after_delete AFTER DELETE ON addresses BEGIN
  DELETE FROM address_bounds WHERE id = old.id;
END;
