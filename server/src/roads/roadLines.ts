import type { Position, Roads } from '@fillway/core';
import { createOSMStream } from 'osm-pbf-parser-node';
import { simplifyLine } from './simplifyLine';

type OsmElement =
  | { type: 'node'; id: number; lat: number; lon: number }
  | { type: 'way'; refs: number[]; tags?: { highway?: string } }
  | { type?: 'relation' };

interface RoadWay {
  layer: keyof Roads;
  nodeIds: number[];
}

const MAJOR_HIGHWAY_PATTERN = /^(motorway|trunk|primary|secondary)(_link)?$/;
const MINOR_HIGHWAY_PATTERN = /^(tertiary(_link)?|unclassified|residential|living_street)$/;

function readElements(inputFile: string): AsyncIterable<OsmElement> {
  return createOSMStream(inputFile, { withTags: { node: false, way: ['highway'], relation: false } });
}

async function readRoadWays(inputFile: string): Promise<RoadWay[]> {
  const ways: RoadWay[] = [];
  for await (const element of readElements(inputFile)) {
    if (element.type !== 'way') continue;
    const highway = element.tags?.highway ?? '';
    if (MAJOR_HIGHWAY_PATTERN.test(highway)) ways.push({ layer: 'majorRoads', nodeIds: element.refs });
    if (MINOR_HIGHWAY_PATTERN.test(highway)) ways.push({ layer: 'minorRoads', nodeIds: element.refs });
  }
  return ways;
}

async function readNodePositions(inputFile: string, nodeIds: Set<number>): Promise<Map<number, Position>> {
  const positionsById = new Map<number, Position>();
  for await (const element of readElements(inputFile)) {
    if (element.type === 'node' && nodeIds.has(element.id)) {
      positionsById.set(element.id, { lat: element.lat, lng: element.lon });
    }
  }
  return positionsById;
}

/** Reads `inputFile` twice, so that only the nodes of roads are held in memory. */
export async function extractRoadLines(inputFile: string): Promise<Roads> {
  const ways = await readRoadWays(inputFile);
  const positionsById = await readNodePositions(inputFile, new Set(ways.flatMap((way) => way.nodeIds)));
  const roads: Roads = { majorRoads: [], minorRoads: [] };
  for (const { layer, nodeIds } of ways) {
    // A way that crosses the boundary of an extract refers to nodes that the file lacks.
    const line = nodeIds.flatMap((nodeId) => positionsById.get(nodeId) ?? []);
    if (line.length >= 2) roads[layer].push(simplifyLine(line).map(({ lat, lng }) => [lat, lng]));
  }
  return roads;
}
