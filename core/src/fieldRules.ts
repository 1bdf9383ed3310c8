import { computeDistanceMeters } from './geometry';
import type { User } from './schemas/account';
import type { Collection } from './schemas/collection';
import type { Position } from './schemas/common';
import { computeElapsedMs, MINUTE_MS } from './time';

const DUPLICATE_WINDOW_MS = 15 * MINUTE_MS;
export const UNDO_WINDOW_MS = 15 * MINUTE_MS;
export const ARRIVAL_RADIUS_METERS = 30;
export const RELOCATION_LIMIT_METERS = 2000;

/** Compares the times at which the crews acted, in either order; arrival at the server is irrelevant. */
export function isDuplicateCollection(at: string, otherAt: string): boolean {
  return Math.abs(Date.parse(at) - Date.parse(otherAt)) < DUPLICATE_WINDOW_MS;
}

export function canUndoCollection(
  collection: Pick<Collection, 'userId' | 'at'>,
  user: Pick<User, 'id' | 'role'>,
  now: Date,
): boolean {
  if (user.role === 'supervisor') return true;
  return collection.userId === user.id && computeElapsedMs(collection.at, now) <= UNDO_WINDOW_MS;
}

export function hasArrived(position: Position, stop: Position): boolean {
  return computeDistanceMeters(position, stop) <= ARRIVAL_RADIUS_METERS;
}

export function needsDistanceConfirmation(oldPosition: Position, newPosition: Position): boolean {
  return computeDistanceMeters(oldPosition, newPosition) > RELOCATION_LIMIT_METERS;
}
