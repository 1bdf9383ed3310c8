import { createTeamLocator, type Position } from '@fillway/core';
import type { AppContext } from '../context';
import { findNearestAddress } from '../models/addressModel';
import { getInventoryRecord, type InventoryRecord, saveInventoryRecord } from '../models/inventoryModel';
import { listAllTeams } from '../models/teamModel';
import { issueUpdatedAt } from './containerSyncService';

/** Moves a container, and records the platform's position so that an import which repeats it has no effect. */
export function relocateContainer(
  context: AppContext,
  orgId: string,
  containerId: string,
  position: Position,
): void {
  const { database } = context;
  const stored = getInventoryRecord(database, orgId, containerId);
  const record: InventoryRecord = {
    ...stored,
    lat: position.lat,
    lng: position.lng,
    teamId: createTeamLocator(listAllTeams(database, orgId))(position),
    address: findNearestAddress(database, orgId, position),
    isAddressDerived: 1,
    supersededLat: stored.supersededLat ?? stored.lat,
    supersededLng: stored.supersededLng ?? stored.lng,
  };
  saveInventoryRecord(database, record, issueUpdatedAt(context, orgId));
}
