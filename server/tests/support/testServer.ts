import type { Role, User } from '@fillway/core';
import type { Logger } from 'pino';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { loadConfig, type Config } from '../../src/config';
import { createServer } from '../../src/createServer';
import { openDatabase, openDataDirectory } from '../../src/database/connection';
import { createLogger } from '../../src/logger';
import { createApiKey } from '../../src/models/apiKeyModel';
import { seedOrganization, TEST_BCRYPT_COST, TEST_PASSWORD } from './seed';
import { createTemporaryDirectory } from './temporaryDirectory';

export const TEST_START_TIME = '2026-03-02T12:00:00.000Z';
const TEST_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  JWT_SECRET: 'a test secret of at least 32 characters',
};

interface TestServerOptions {
  config?: Partial<Config>;
  /** By default nothing is logged; run with LOG_LEVEL=error to see the cause of a 500. */
  logger?: Logger;
  /** Stores the database in config.dataDirectory instead of memory. */
  isOnDisk?: boolean;
  /** The domain of the seeded users; by default city.example. */
  emailDomain?: string;
}

/** A supertest agent that sends `token` with every request. */
export function createClient(url: string, token: string) {
  return Object.assign(supertest.agent(url).auth(token, { type: 'bearer' }), { token });
}

/** Starts the real server with one seeded organisation and a stopped clock. It closes when the test ends. */
export async function startTestServer(options: TestServerOptions = {}) {
  const environment = {
    ...TEST_ENVIRONMENT,
    DATA_DIRECTORY: createTemporaryDirectory(),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
  };
  const config = { ...loadConfig(environment), bcryptCost: TEST_BCRYPT_COST, ...options.config };
  const database = options.isOnDisk ? openDataDirectory(config.dataDirectory) : openDatabase(':memory:');
  const logger = options.logger ?? createLogger(config.logLevel);
  let nowMs = Date.parse(TEST_START_TIME);
  const clock = () => new Date(nowMs);

  let server = createServer({ database, clock, config, logger });
  const url = await server.listen();
  onTestFinished(async () => {
    await server.close();
    database.close();
  });
  const organization = seedOrganization(server.context, {
    emailDomain: options.emailDomain ?? 'city.example',
  });

  return {
    ...organization,
    url,
    database,
    anonymous: supertest.agent(url),
    get context() {
      return server.context;
    },
    get app() {
      return server.app;
    },
    setTime(timestamp: string) {
      nowMs = Date.parse(timestamp);
    },
    advanceTime(durationMs: number) {
      nowMs += durationMs;
    },
    addOrganization(seed?: Parameters<typeof seedOrganization>[1]) {
      return seedOrganization(server.context, seed);
    },
    async signIn(userOrRole: User | Role) {
      const { email } = typeof userOrRole === 'string' ? organization[userOrRole] : userOrRole;
      const response = await supertest(url)
        .post('/auth/login')
        .send({ email, password: TEST_PASSWORD })
        .expect(200);
      return createClient(url, response.body.token);
    },
    createKeyClient(orgId = organization.orgId) {
      const { id, key } = createApiKey(database, orgId, 'Sensor platform', clock());
      return Object.assign(createClient(url, key), { apiKeyId: id });
    },
    /** Discards all in-memory state. The database, the URL and existing clients stay valid. */
    async restart() {
      await server.close();
      server = createServer({
        database,
        clock,
        config: { ...config, port: Number(new URL(url).port) },
        logger,
      });
      await server.listen();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestClient = ReturnType<typeof createClient>;
