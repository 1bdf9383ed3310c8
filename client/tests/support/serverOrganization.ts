import { randomUUID } from 'node:crypto';
import type { Container, Organization, Position, Team, User } from '@fillway/core';
import WebSocket from 'ws';
import { createStandIns } from '../../../dev/src/standIns/createStandIns';
import type { ContainerSeed, SeededOrganization } from '../../../server/tests/support/seed';
import { postLogin } from '../../src/api/authApi';
import { createHttpClient } from '../../src/api/httpClient';
import { createUserApi } from '../../src/api/userApi';
import { createNodeTransport } from './serverTransport';

/** The default position of a seeded container and of the phone. */
export const CITY_CENTER = { lat: 42.37, lng: -71.11 };

interface PhoneOptions {
  platform: 'ios' | 'android';
  position?: Position | null;
  /** By default, push is scripted through `fakePush`. */
  hasRealPush?: boolean;
}

/** Creates an organisation on the forked server: a default team, a supervisor, a collector, no alert rules. */
export async function createOrganization(seed: Partial<Organization> = {}) {
  const transport = createNodeTransport(String(process.env.TEST_API_URL));
  const seedClient = createHttpClient(transport);
  const organization: Pick<SeededOrganization, 'orgId' | 'teamId' | 'supervisor' | 'collector'> & {
    password: string;
  } = (await seedClient.post('/seed', seed)).data;

  async function addEntities<Entity>(
    methodName: keyof SeededOrganization,
    seeds: object[],
  ): Promise<Entity[]> {
    return (await seedClient.post(`/seed/${organization.orgId}/${methodName}`, seeds)).data;
  }

  /** Acts as `user` from another device: `api` has the phone's routes, and the axios `client` any other. */
  async function signIn({ email }: User) {
    const { token } = await postLogin(transport, { email, password: organization.password });
    return {
      token,
      api: createUserApi(transport, { token }),
      client: createHttpClient(transport, { token }),
    };
  }

  return {
    ...organization,
    signIn,
    addContainers: (seeds: ContainerSeed[]) => addEntities<Container>('addContainer', seeds),
    addUser: async (overrides: Partial<User> = {}) => (await addEntities<User>('addUser', [overrides]))[0],
    addTeam: async (overrides: Partial<Team> = {}) => (await addEntities<Team>('addTeam', [overrides]))[0],

    /** Posts sensor readings through the ingest route. `at` defaults to now. */
    async postReadings(container: Container, readings: object[]) {
      const { client } = await signIn(organization.supervisor);
      const defaults = { externalId: container.externalId, at: new Date().toISOString() };
      await client.post('/ingest/readings', {
        items: readings.map((reading) => ({ ...defaults, ...reading })),
      });
    },

    /** Records a collection by `user` from another device. */
    async addCollection(container: Container, user: User, at = new Date()) {
      const { api } = await signIn(user);
      const input = { id: randomUUID(), containerId: container.id, at: at.toISOString(), note: null };
      return api.createCollection({ ...input, fillAtPickup: 'full' });
    },

    /** The dependencies of one phone that talks to this server. */
    createStandIns: ({ platform, position = CITY_CENTER, hasRealPush = false }: PhoneOptions) =>
      createStandIns({
        platform,
        position,
        http: transport,
        createUuid: randomUUID,
        WebSocket: hasRealPush ? WebSocket : undefined,
      }),
  };
}

export type TestOrganization = Awaited<ReturnType<typeof createOrganization>>;
