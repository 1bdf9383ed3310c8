import { existsSync, readdirSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';

// Each import becomes the immutable directory roads/<orgId>/<version>. The highest version is current.

/** The previous graph stays, because a running plan may still be reading it. */
const RETAINED_VERSION_COUNT = 2;

function getOrganizationDirectory(dataDirectory: string, orgId: string): string {
  return path.resolve(dataDirectory, 'roads', orgId);
}

/** Newest first. */
function listVersions(organizationDirectory: string): string[] {
  if (!existsSync(organizationDirectory)) return [];
  return readdirSync(organizationDirectory)
    .filter((name) => /^\d+$/.test(name))
    .sort((first, second) => Number(second) - Number(first));
}

export function getTileDirectory(graphDirectory: string): string {
  return path.join(graphDirectory, 'tiles');
}

export function getRoadLinesFile(graphDirectory: string): string {
  return path.join(graphDirectory, 'lines.json');
}

/** Null when the organisation has no roads. Reads the disk each time, so an import needs no restart. */
export function findGraphDirectory(dataDirectory: string, orgId: string): string | null {
  const organizationDirectory = getOrganizationDirectory(dataDirectory, orgId);
  const [currentVersion] = listVersions(organizationDirectory);
  return currentVersion === undefined ? null : path.join(organizationDirectory, currentVersion);
}

/** Runs `buildGraph` in a staging directory, which one rename makes current only if it succeeds. */
export async function replaceGraph(
  dataDirectory: string,
  orgId: string,
  buildGraph: (graphDirectory: string) => Promise<void>,
): Promise<void> {
  const organizationDirectory = getOrganizationDirectory(dataDirectory, orgId);
  await mkdir(organizationDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(path.join(organizationDirectory, 'staging-'));
  try {
    await buildGraph(stagingDirectory);
    const [currentVersion = '0'] = listVersions(organizationDirectory);
    await rename(stagingDirectory, path.join(organizationDirectory, String(Number(currentVersion) + 1)));
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
  for (const version of listVersions(organizationDirectory).slice(RETAINED_VERSION_COUNT)) {
    await rm(path.join(organizationDirectory, version), { recursive: true });
  }
}
