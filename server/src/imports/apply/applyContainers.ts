import {
  type ContainerItem,
  createTeamLocator,
  DEFAULT_DUE_THRESHOLD_PCT,
  type InventoryImportResult,
  type Position,
} from '@fillway/core';
import type { RequestContext } from '../../context';
import { createId } from '../../database/ids';
import { findNearestAddress } from '../../models/addressModel';
import { deleteUnknownDevices } from '../../models/ingestStatusModel';
import {
  findInventoryRecord,
  type InventoryRecord,
  listActiveRecords,
  retireContainer,
  saveInventoryRecord,
} from '../../models/inventoryModel';
import { listAllTeams } from '../../models/teamModel';
import { applyStoredReadings } from '../../services/collectionService';
import { issueUpdatedAt } from '../../services/containerSyncService';
import { quoteValue, RowRejection } from '../importErrors';
import { mergeContainerItem } from './containerMerge';
import { applyItems, type ImportJob, type ItemOutcome } from './importJob';
import { applyWithRemoval, type RemovalTarget } from './removal';

type TeamLocator = (position: Position) => string;

const DEFAULTED_FIELDS = ['label', 'stream', 'capacityL', 'dueThresholdPct'] as const;
const GUID_PATTERN = /^\{?([\da-f]{8})(?:-[\da-f]{4}){3}-[\da-f]{12}\}?$/i;

/** Crews read the label aloud, so a GUID is shortened and an address replaces an id derived from the position. */
function createDefaultLabel(
  { summary }: ImportJob<ContainerItem>,
  externalId: string,
  item: ContainerItem,
): string {
  if (summary.columns.externalId === null) return item.address ?? externalId;
  return GUID_PATTERN.exec(externalId)?.[1] ?? externalId;
}

function createDefaultRecord(
  job: ImportJob<ContainerItem>,
  item: ContainerItem,
  locateTeamId: TeamLocator,
): InventoryRecord {
  const { externalId, lat, lng } = item;
  if (externalId === undefined) {
    throw new RowRejection(
      'sensorId',
      `No container has sensorId ${quoteValue(item.sensorId)}; add its externalId.`,
    );
  }
  if (lat === undefined || lng === undefined) {
    throw new RowRejection(
      'lat',
      `externalId ${quoteValue(externalId)} is a new container, so it needs lat and lng.`,
    );
  }
  return {
    id: createId(),
    orgId: job.context.orgId,
    teamId: locateTeamId({ lat, lng }),
    externalId,
    sensorId: null,
    label: createDefaultLabel(job, externalId, item),
    stream: job.query.defaultStream,
    lat,
    lng,
    address: null,
    capacityL: job.query.defaultCapacityL,
    dueThresholdPct: DEFAULT_DUE_THRESHOLD_PCT,
    emptyDistanceMm: null,
    fullDistanceMm: null,
    isThresholdOverridden: 0,
    isAddressDerived: 0,
    supersededLat: null,
    supersededLng: null,
    removedAt: null,
  };
}

function findRecordBySensorId(
  { database, orgId }: RequestContext,
  sensorId?: string | null,
): InventoryRecord | undefined {
  return sensorId ? findInventoryRecord(database, orgId, 'sensor_id', sensorId) : undefined;
}

/** A sensor serves one container, so assigning it takes it from its previous one. */
function saveRecord(context: RequestContext, record: InventoryRecord, updatedAt: string): void {
  const previousRecord = findRecordBySensorId(context, record.sensorId);
  if (previousRecord !== undefined && previousRecord.id !== record.id) {
    saveInventoryRecord(context.database, { ...previousRecord, sensorId: null }, updatedAt);
  }
  saveInventoryRecord(context.database, record, updatedAt);
  deleteUnknownDevices(context.database, record);
}

function hasChanges(stored: InventoryRecord, record: InventoryRecord): boolean {
  return (Object.keys(record) as (keyof InventoryRecord)[]).some((key) => record[key] !== stored[key]);
}

function beginBatch(
  job: ImportJob<ContainerItem>,
  defaultCounts: Record<string, number>,
): (item: ContainerItem) => ItemOutcome {
  const { context } = job;
  const { database, orgId } = context;
  const locateTeamId = createTeamLocator(listAllTeams(database, orgId));
  let updatedAt: string | undefined;

  return (item) => {
    const stored =
      item.externalId === undefined
        ? findRecordBySensorId(context, item.sensorId)
        : findInventoryRecord(database, orgId, 'external_id', item.externalId);
    const base = stored ?? createDefaultRecord(job, item, locateTeamId);
    const record = mergeContainerItem(base, item);
    const hasMoved = record.lat !== base.lat || record.lng !== base.lng;
    if (hasMoved) record.teamId = locateTeamId(record);
    if (record.address === null || (record.isAddressDerived && hasMoved)) {
      record.address = findNearestAddress(database, orgId, record);
      if (record.address !== null) record.isAddressDerived = 1;
    }
    if (stored !== undefined && !hasChanges(stored, record)) return 'unchanged';

    if (!job.query.dryRun) {
      updatedAt ??= issueUpdatedAt(context, orgId);
      saveRecord(context, record, updatedAt);
      if (record.dueThresholdPct > base.dueThresholdPct) applyStoredReadings(database, record.id);
    }
    if (stored !== undefined) return 'updated';
    for (const field of DEFAULTED_FIELDS) if (item[field] === undefined) defaultCounts[field]++;
    return 'created';
  };
}

export async function applyContainers(job: ImportJob<ContainerItem>): Promise<InventoryImportResult> {
  const { database, orgId } = job.context;
  const defaultCounts = Object.fromEntries(DEFAULTED_FIELDS.map((field) => [field, 0]));
  const target: RemovalTarget<ContainerItem, string> = {
    entityName: 'containers',
    getKey: ({ externalId }) => externalId,
    listStoredPage: (query) => listActiveRecords(database, orgId, query),
    removeRows(ids) {
      const updatedAt = issueUpdatedAt(job.context, orgId);
      for (const id of ids) retireContainer(database, orgId, id, updatedAt);
    },
  };
  const result = await applyWithRemoval(job, target, () =>
    applyItems(job, () => beginBatch(job, defaultCounts)),
  );
  return { ...result, defaultCounts };
}
