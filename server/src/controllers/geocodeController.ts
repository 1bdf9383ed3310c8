import { reverseGeocodeQuerySchema, type ReverseGeocodeResult } from '@fillway/core';
import type { Request, Response } from 'express';
import { findNearestAddress } from '../models/addressModel';
import { parseInput } from '../parseInput';

export function getNearestAddress(request: Request, response: Response<ReverseGeocodeResult>): void {
  const { database, orgId } = request.context;
  const position = parseInput(reverseGeocodeQuerySchema, request.query);
  response.json({ address: findNearestAddress(database, orgId, position) });
}
