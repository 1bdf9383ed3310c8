import { type CreatedApiKey, LIMITS, type Page, type Position, type Team, type User } from '@fillway/core';
import { randomLcg } from 'd3-random';
import type { AppContext } from '../../../server/src/context';
import { listContainers } from '../../../server/src/models/containerModel';
import { createOrganization } from '../../../server/src/services/organizationService';
import { type ApiClient, createSignedInClient } from '../apiClient';
import { DEFAULT_CENTER } from './cityLayout';
import type { DemoCity } from './demoCity';
import { DEMO_COLLECTORS, DEMO_PASSWORD, DEMO_SUPERVISOR } from './demoLogins';
import { seedHistory } from './seedHistory';
import { type InventoryFiles, seedInventory } from './seedInventory';
import { seedFleet, seedReports } from './seedOperations';
import type { SimulatedSensor } from './SimulatedSensor';

interface SeededCity {
  center: Position;
  apiKey: string;
  sensors: SimulatedSensor[];
  supervisorClient: ApiClient;
}

async function seedCollectors(client: ApiClient): Promise<User[]> {
  const { items: allTeams } = await client.get<Page<Team>>('/teams');
  const teams = allTeams.length > 1 ? allTeams.filter(({ isDefault }) => !isDefault) : allTeams;
  return Promise.all(
    DEMO_COLLECTORS.map(({ name, email, teamIndex }) =>
      client.post<User>('/users', {
        name,
        email,
        role: 'collector',
        teamIds: [teams[teamIndex % teams.length].id],
        password: DEMO_PASSWORD,
      }),
    ),
  );
}

function computeMeanPosition(positions: Position[]): Position {
  return {
    lat: positions.reduce((sum, { lat }) => sum + lat, 0) / positions.length,
    lng: positions.reduce((sum, { lng }) => sum + lng, 0) / positions.length,
  };
}

export async function seedCity(
  context: AppContext,
  apiUrl: string,
  requestedCenter: Position | undefined,
  files: InventoryFiles,
): Promise<SeededCity> {
  const supervisor = await createOrganization(context, {
    name: 'City of Riverton',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    email: DEMO_SUPERVISOR.email,
    userName: DEMO_SUPERVISOR.name,
    password: DEMO_PASSWORD,
  });
  const client = await createSignedInClient(apiUrl, DEMO_SUPERVISOR.email, DEMO_PASSWORD);
  await seedInventory(client, requestedCenter ?? DEFAULT_CENTER, files);

  const { items } = listContainers(
    context.database,
    supervisor.orgId,
    { limit: LIMITS.ingestRowCount },
    context.clock(),
  );
  if (items.length === 0) throw new Error(`${files.containers} holds no valid container`);
  // Ids are random, so ordering by externalId makes every start generate the same history.
  const containers = items.toSorted((first, second) => first.externalId.localeCompare(second.externalId));
  const center =
    requestedCenter ?? (files.containers === undefined ? DEFAULT_CENTER : computeMeanPosition(containers));
  const city: DemoCity = {
    context,
    supervisor,
    collectors: await seedCollectors(client),
    containers,
    getRandom: randomLcg(0.7),
  };

  await seedFleet(city, client, center);
  const { key: apiKey } = await client.post<CreatedApiKey>('/api-keys', { name: 'Sensor simulator' });
  const sensors = await seedHistory(city);
  await seedReports(city);
  return { center, apiKey, sensors, supervisorClient: client };
}
