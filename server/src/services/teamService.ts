import { createTeamLocator, type Team, type TeamInput } from '@fillway/core';
import type { AppContext } from '../context';
import { createId } from '../database/ids';
import { scanPages } from '../database/pagination';
import { runTransaction } from '../database/transaction';
import { ConflictError } from '../errors';
import { listRuleNamesByTeam } from '../models/alertRuleModel';
import { type ContainerSummary, listContainerSummaries, updateContainerTeam } from '../models/containerModel';
import {
  deleteTeam,
  findTeamByName,
  getTeam,
  insertTeam,
  listAllTeams,
  updateTeam,
} from '../models/teamModel';
import { touchContainers } from './containerSyncService';

/** Reads the teams for each batch, because another request may change a zone between batches. */
function reassignBatch(context: AppContext, orgId: string, containers: ContainerSummary[]): void {
  const { database } = context;
  const locateTeamId = createTeamLocator(listAllTeams(database, orgId));
  const changedIds: string[] = [];
  for (const container of containers) {
    const teamId = locateTeamId(container);
    if (teamId === container.teamId) continue;
    updateContainerTeam(database, orgId, container.id, teamId);
    changedIds.push(container.id);
  }
  touchContainers(context, orgId, changedIds);
}

/** Gives each container to the team whose zone contains it, in short transactions. */
export async function reassignContainers(context: AppContext, orgId: string): Promise<void> {
  const pages = scanPages((query) => listContainerSummaries(context.database, orgId, query));
  for await (const containers of pages)
    runTransaction(context, () => reassignBatch(context, orgId, containers));
}

function assertNameAvailable({ database }: AppContext, { id, orgId, name }: Team): void {
  const existingTeam = findTeamByName(database, orgId, name);
  if (existingTeam !== undefined && existingTeam.id !== id) {
    throw new ConflictError(`A team named "${name}" already exists`, { field: 'name', value: name });
  }
}

export async function createTeam(
  context: AppContext,
  orgId: string,
  { name, zonePolygon = null }: TeamInput,
): Promise<Team> {
  const team = { id: createId(), orgId, name, zonePolygon, isDefault: false };
  assertNameAvailable(context, team);
  insertTeam(context.database, team);
  if (zonePolygon !== null) await reassignContainers(context, orgId);
  return team;
}

export async function changeTeam(
  context: AppContext,
  orgId: string,
  id: string,
  changes: Partial<TeamInput>,
): Promise<Team> {
  const team = { ...getTeam(context.database, orgId, id), ...changes };
  assertNameAvailable(context, team);
  updateTeam(context.database, team);
  if (changes.zonePolygon !== undefined) await reassignContainers(context, orgId);
  return team;
}

export async function removeTeam(context: AppContext, orgId: string, id: string): Promise<void> {
  const team = getTeam(context.database, orgId, id);
  if (team.isDefault) throw new ConflictError(`"${team.name}" is the default team and cannot be deleted`);
  const ruleNames = listRuleNamesByTeam(context.database, orgId, id);
  if (ruleNames.length > 0) {
    throw new ConflictError(`First change the alert rules that use "${team.name}": ${ruleNames.join(', ')}`, {
      ruleNames,
    });
  }
  await changeTeam(context, orgId, id, { zonePolygon: null });
  runTransaction(context, () => deleteTeam(context.database, orgId, id));
}
