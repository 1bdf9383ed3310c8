import { travelTimesInputSchema, type Roads } from '@fillway/core';
import type { Request, Response } from 'express';
import { parseInput } from '../parseInput';
import { findGraphDirectory, getRoadLinesFile } from '../roads/graphStore';
import { computeTravelTimes } from '../services/travelTimeService';

const NO_ROADS: Roads = { majorRoads: [], minorRoads: [] };

export function getRoads(request: Request, response: Response): void {
  const { config, orgId } = request.context;
  const graphDirectory = findGraphDirectory(config.dataDirectory, orgId);
  if (graphDirectory === null) {
    response.json(NO_ROADS);
    return;
  }
  // DATA_DIRECTORY may lie under a directory whose name starts with a dot.
  response.sendFile(getRoadLinesFile(graphDirectory), { dotfiles: 'allow' });
}

export async function postTravelTimes(request: Request, response: Response): Promise<void> {
  const { points } = parseInput(travelTimesInputSchema, request.body);
  response.json(await computeTravelTimes(request.context, points));
}
