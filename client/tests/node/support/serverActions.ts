import { randomUUID } from 'node:crypto';
import type { Container, User } from '@fillway/core';
import { expect } from 'vitest';
import type { ContainerSeed } from '../../../../server/tests/support/seed';
import type { TestServer } from '../../../../server/tests/support/testServer';
import { offsetFromCenter } from './phone';

/** Adds a container at 90 %, `northMeters` from the phone's default position. */
export function addDueContainer(
  server: TestServer,
  label: string,
  northMeters = 100,
  overrides: ContainerSeed = {},
) {
  return server.addContainer({ label, fillPct: 90, ...offsetFromCenter(northMeters), ...overrides });
}

/** Adds due containers named C1, C2 and so on, 100 m apart on a line to the north. */
export function addDueContainers(server: TestServer, containerCount: number) {
  return Array.from({ length: containerCount }, (_, index) =>
    addDueContainer(server, `C${index + 1}`, 100 * (index + 1)),
  );
}

export async function postReading(server: TestServer, { externalId }: Container, values: object) {
  const items = [{ externalId, at: server.context.clock(), ...values }];
  const response = await server.createKeyClient().post('/ingest/readings').send({ items });
  expect(response.body.acceptedCount).toBe(1);
}

/** Records the collections from another device; by default as Sam Supervisor. */
export async function collectAsTeammate(
  server: TestServer,
  containers: Container[],
  user: User = server.supervisor,
) {
  const client = await server.signIn(user);
  for (const { id } of containers) {
    const input = { id: randomUUID(), containerId: id, at: server.context.clock(), fillAtPickup: 'full' };
    await client.post('/collections').send(input).expect(201);
  }
}

/** The items that a supervisor gets from a list route. */
export async function listStoredItems(server: TestServer, path: string) {
  const supervisor = await server.signIn('supervisor');
  return (await supervisor.get(path).expect(200)).body.items;
}

export function expireSessions(server: TestServer) {
  server.database.exec('DELETE FROM sessions');
}

/** Imports an inventory that holds only `containers`, with their given positions. */
export async function replaceInventory(server: TestServer, containers: Container[]) {
  const items = containers.map(({ externalId, lat, lng }) => ({ externalId, lat, lng }));
  const path = '/ingest/containers?removeMissing=true&confirmRemoval=true';
  await server.createKeyClient().post(path).send({ items }).expect(200);
}
