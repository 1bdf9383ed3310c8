import type { AddressItem, InventoryImportResult } from '@fillway/core';
import type { RequestContext } from '../../context';
import { scanPages } from '../../database/pagination';
import { runTransaction } from '../../database/transaction';
import {
  deleteAddress,
  findNearestAddress,
  hasAddress,
  insertAddress,
  listAddresses,
} from '../../models/addressModel';
import { type InventoryRecord, listActiveRecords, saveInventoryRecord } from '../../models/inventoryModel';
import { issueUpdatedAt } from '../../services/containerSyncService';
import { applyItems, type ImportJob, type ItemOutcome } from './importJob';
import { applyWithRemoval, type RemovalTarget } from './removal';

function getAddressKey({ address, lat, lng }: AddressItem): string {
  return [lat, lng, address].join();
}

/** Gives the nearest address to each container that has none from the platform. */
function deriveAddresses(context: RequestContext, records: InventoryRecord[]): void {
  const { database, orgId } = context;
  let updatedAt: string | undefined;
  for (const record of records) {
    if (record.address !== null && !record.isAddressDerived) continue;
    const address = findNearestAddress(database, orgId, record);
    if (address === record.address) continue;
    updatedAt ??= issueUpdatedAt(context, orgId);
    saveInventoryRecord(database, { ...record, address, isAddressDerived: 1 }, updatedAt);
  }
}

export async function applyAddresses(job: ImportJob<AddressItem>): Promise<InventoryImportResult> {
  const { context, query } = job;
  const { database, orgId } = context;
  const dryRunKeys = new Set<string>();

  function applyAddress(item: AddressItem): ItemOutcome {
    if (hasAddress(database, orgId, item) || (query.dryRun && dryRunKeys.has(getAddressKey(item))))
      return 'unchanged';
    if (query.dryRun) dryRunKeys.add(getAddressKey(item));
    else insertAddress(database, orgId, item);
    return 'created';
  }

  const target: RemovalTarget<AddressItem, number> = {
    entityName: 'addresses',
    getKey: getAddressKey,
    listStoredPage: (pageQuery) => listAddresses(database, orgId, pageQuery),
    removeRows: (ids) => ids.forEach((id) => deleteAddress(database, orgId, id)),
  };
  const result = await applyWithRemoval(job, target, () => applyItems(job, () => applyAddress));
  if (query.dryRun) return result;

  // Also after an upload that changed nothing, which may be the retry of an interrupted one.
  for await (const records of scanPages((pageQuery) => listActiveRecords(database, orgId, pageQuery))) {
    runTransaction(context, () => deriveAddresses(context, records));
  }
  return result;
}
