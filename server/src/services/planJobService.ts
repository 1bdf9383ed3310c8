import { LIMITS, SECOND_MS, type Container, type PlanInput, type Site, type Vehicle } from '@fillway/core';
import type { RequestContext } from '../context';
import { scanPages } from '../database/pagination';
import { NotFoundError, ValidationError } from '../errors';
import { listPendingContainerIds } from '../models/assignmentModel';
import { listContainers, listContainersByIds } from '../models/containerModel';
import { getOrganization } from '../models/organizationModel';
import { listCurrentRoutes } from '../models/routeModel';
import { listAllSites } from '../models/siteModel';
import { getTeam } from '../models/teamModel';
import { getVehicle } from '../models/vehicleModel';
import { buildJobContainer, isSelectedForPlan } from '../planning/containerRules';
import type { PlanJob } from '../planning/planJob';
import { findGraphDirectory } from '../roads/graphStore';

const SEARCH_MS_PER_STOP = 10;
const MIN_SEARCH_MS = 500;

function chooseTimeLimitMs({ timeLimitSeconds }: PlanInput, stopCount: number): number {
  if (timeLimitSeconds !== undefined) return timeLimitSeconds * SECOND_MS;
  return Math.max(MIN_SEARCH_MS, stopCount * SEARCH_MS_PER_STOP);
}

function getChosenContainers(
  { database, orgId }: RequestContext,
  containerIds: string[],
  now: Date,
): Map<string, Container> {
  const containers = listContainersByIds(database, orgId, containerIds, now);
  const containersById = new Map(containers.map((container) => [container.id, container]));
  const missingId = containerIds.find((id) => !containersById.has(id));
  if (missingId !== undefined) throw new NotFoundError('Container', missingId);
  return containersById;
}

function getOtherVehiclesContainerIds(
  { database, orgId }: RequestContext,
  vehicleIds: string[],
  now: Date,
): Set<string> {
  const otherRoutes = listCurrentRoutes(database, orgId, now).filter(
    (route) => !vehicleIds.includes(route.vehicleId),
  );
  return new Set(otherRoutes.flatMap((route) => listPendingContainerIds(database, route.id)));
}

async function selectContainers(context: RequestContext, input: PlanInput, now: Date): Promise<Container[]> {
  const { sensorTimeoutHours } = getOrganization(context.database, context.orgId);
  const containersById = getChosenContainers(context, input.containerIds ?? [], now);
  const excludedIds = getOtherVehiclesContainerIds(context, input.vehicleIds, now);
  const pages = scanPages((query) => listContainers(context.database, context.orgId, query, now));
  for await (const containers of pages) {
    for (const container of containers.filter(({ id }) => !excludedIds.has(id))) {
      if (isSelectedForPlan(container, input, sensorTimeoutHours, now))
        containersById.set(container.id, container);
    }
  }
  if (containersById.size > LIMITS.planStopCount) {
    throw new ValidationError(
      `The plan would have ${containersById.size} stops, and the limit is ${LIMITS.planStopCount}. Plan fewer zones at a time.`,
      { stopCount: containersById.size, limit: LIMITS.planStopCount },
    );
  }
  return [...containersById.values()];
}

function canUseSite(vehicle: Vehicle, site: Site): boolean {
  return site.kind === 'depot' ? site.id === vehicle.depotSiteId : site.streams.includes(vehicle.stream);
}

/** Throws NotFoundError for any id in `input` that is not the organisation's. */
export async function buildPlanJob(context: RequestContext, input: PlanInput, now: Date): Promise<PlanJob> {
  const { database, orgId, config } = context;
  const vehicles = [...new Set(input.vehicleIds)].map((id) => getVehicle(database, orgId, id));
  const sites = listAllSites(database, orgId).filter((site) =>
    vehicles.some((vehicle) => canUseSite(vehicle, site)),
  );
  for (const teamId of new Set(input.teamIds)) getTeam(database, orgId, teamId);
  const containers = await selectContainers(context, input, now);
  return {
    graphDirectory: findGraphDirectory(config.dataDirectory, orgId),
    containers: containers.map(buildJobContainer),
    vehicles,
    sites,
    serviceSeconds: input.serviceSeconds,
    disposalSeconds: input.disposalSeconds,
    timeLimitMs: chooseTimeLimitMs(input, containers.length),
    seed: input.seed,
  };
}
