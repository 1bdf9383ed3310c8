import type { Position, Team, ZonePolygon } from '@fillway/core';
import L from 'leaflet';
import { useMemo, useState } from 'react';
import { MdLayersClear, MdUndo } from 'react-icons/md';
import { Button } from '../../components/Button';
import { useLayer } from '../../components/map/mapContext';
import { PositionPicker } from '../../components/map/PositionPicker';
import { ServiceAreaMap } from '../../components/map/ServiceAreaMap';
import { ZoneLayer } from '../../components/map/ZoneLayer';
import { ACCENT_COLORS } from '../../constants/colors';
import '../../styles/teams.css';

const DRAFT_STYLE = { color: ACCENT_COLORS.green, weight: 2.5, interactive: false };

function createPolygon(vertices: Position[]): ZonePolygon | null {
  if (vertices.length === 0) return null;
  return { type: 'Polygon', coordinates: [[...vertices, vertices[0]].map(({ lat, lng }) => [lng, lat])] };
}

function DraftLayer({ polygon, vertices }: { polygon: ZonePolygon; vertices: Position[] }) {
  const layer = useMemo(() => {
    const markers = vertices.map((vertex) =>
      L.circleMarker(vertex, { ...DRAFT_STYLE, radius: 4, fillOpacity: 1 }),
    );
    return L.layerGroup([L.geoJSON(polygon, { style: DRAFT_STYLE }), ...markers]);
  }, [polygon, vertices]);
  useLayer(layer);
  return null;
}

interface ZoneEditorProps {
  polygon: ZonePolygon | null;
  isInvalid: boolean;
  otherTeams: Team[];
  onChange: (polygon: ZonePolygon | null) => void;
}

export function ZoneEditor({ polygon, isInvalid, otherTeams, onChange }: ZoneEditorProps) {
  const [vertices, setVertices] = useState<Position[]>([]);
  // A stored zone must be cleared first, so that a stray click cannot replace an imported boundary.
  const isDrawing = polygon === null || vertices.length > 0;

  function updateVertices(nextVertices: Position[]) {
    setVertices(nextVertices);
    onChange(createPolygon(nextVertices));
  }

  return (
    <fieldset className="field zone-editor">
      <legend>Zone</legend>
      <div className="zone-editor-toolbar">
        <p className="field-hint">
          {isDrawing
            ? 'Click the map at each corner, or move it with the arrow keys and press Enter.'
            : 'Clear the zone to draw a new one.'}
        </p>
        <Button
          variant="text"
          icon={MdUndo}
          disabled={vertices.length === 0}
          onClick={() => updateVertices(vertices.slice(0, -1))}
        >
          Undo corner
        </Button>
        <Button
          variant="text"
          icon={MdLayersClear}
          disabled={polygon === null}
          onClick={() => updateVertices([])}
        >
          Clear zone
        </Button>
      </div>
      {isInvalid && (
        <p className="field-error" role="alert">
          A zone needs at least three corners
        </p>
      )}
      <ServiceAreaMap label="Map for drawing the zone">
        <ZoneLayer teams={otherTeams} />
        {polygon && <DraftLayer polygon={polygon} vertices={vertices} />}
        {isDrawing && <PositionPicker onPick={(position) => updateVertices([...vertices, position])} />}
      </ServiceAreaMap>
    </fieldset>
  );
}
