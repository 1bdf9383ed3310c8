import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { IMPORT_CONTENT_TYPES, type InventoryImportResult, type Position } from '@fillway/core';
import type { ApiClient } from '../apiClient';
import { generateAddresses, generateContainers, generateZones } from './cityLayout';

/** Each value is a file path, optionally followed by import options: `bins.csv?epsg=29902`. */
export interface InventoryFiles {
  containers?: string;
  zones?: string;
  addresses?: string;
}

async function importFile(client: ApiClient, kind: keyof InventoryFiles, source: string): Promise<void> {
  const [file, query = ''] = source.split('?');
  const contentTypes: Record<string, string | undefined> = IMPORT_CONTENT_TYPES;
  const content = new Blob([await readFile(file)], {
    type: contentTypes[path.extname(file).slice(1).toLowerCase()],
  });
  const { createdCount, rejectedCount, errors } = await client.postFile<InventoryImportResult>(
    `/ingest/${kind}?${query}`,
    content,
  );
  console.log(`${file}: ${createdCount} ${kind} imported, ${rejectedCount} rows rejected`);
  for (const { rowNumber, message } of errors.slice(0, 5)) console.log(`  Row ${rowNumber}: ${message}`);
}

/** Loads the given files through the ingest routes. Without a container file, it generates what is missing. */
export async function seedInventory(
  client: ApiClient,
  center: Position,
  files: InventoryFiles,
): Promise<void> {
  const generatedBodies = {
    zones: generateZones(center),
    addresses: { items: generateAddresses(center) },
    containers: { items: generateContainers(center) },
  };
  for (const kind of ['zones', 'addresses', 'containers'] as const) {
    const source = files[kind];
    if (source !== undefined) await importFile(client, kind, source);
    else if (files.containers === undefined) await client.post(`/ingest/${kind}`, generatedBodies[kind]);
  }
}
