import type { InventoryImportResult, ZoneItem } from '@fillway/core';
import { createId } from '../../database/ids';
import { findTeamByName, insertTeam, updateTeam } from '../../models/teamModel';
import { reassignContainers } from '../../services/teamService';
import { applyItems, type ImportJob, type ItemOutcome } from './importJob';

export async function applyZones(job: ImportJob<ZoneItem>): Promise<InventoryImportResult> {
  const { context, query } = job;
  const { database, orgId } = context;

  function applyZone({ name, zonePolygon }: ZoneItem): ItemOutcome {
    const team = findTeamByName(database, orgId, name);
    if (team === undefined) {
      if (!query.dryRun) insertTeam(database, { id: createId(), orgId, name, zonePolygon, isDefault: false });
      return 'created';
    }
    if (JSON.stringify(team.zonePolygon) === JSON.stringify(zonePolygon)) return 'unchanged';
    if (!query.dryRun) updateTeam(database, { ...team, zonePolygon });
    return 'updated';
  }

  const result = await applyItems(job, () => applyZone);
  if (!query.dryRun) await reassignContainers(context, orgId);
  return result;
}
