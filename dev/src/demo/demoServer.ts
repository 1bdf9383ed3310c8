import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Position } from '@fillway/core';
import cors from 'cors';
import { loadConfig } from '../../../server/src/config';
import { createServer } from '../../../server/src/createServer';
import { openDatabase } from '../../../server/src/database/connection';
import { createLogger } from '../../../server/src/logger';
import { listOrganizations } from '../../../server/src/models/organizationModel';
import { configureSso } from '../../../server/src/services/ssoService';
import { createApiClient } from '../apiClient';
import { startSsoIssuer } from '../ssoIssuer';
import { DEMO_EMAIL_DOMAIN } from './demoLogins';
import { seedCity } from './seedCity';
import type { InventoryFiles } from './seedInventory';
import { runSimulator } from './simulator';

const DEMO_BCRYPT_COST = 4;
/** The phone and the browser preview. A loopback URI matches every port. */
const SSO_REDIRECT_URIS = ['org.fillway.app://sso', 'http://localhost/', 'http://127.0.0.1/'];

export interface DemoServerOptions {
  /** 0 takes a free port. */
  port: number;
  /** By default every interface, so that a phone on the same network can connect. */
  host?: string;
  center?: Position;
  files?: InventoryFiles;
}

export interface DemoServer {
  url: string;
  apiKey: string;
  center: Position;
  close(): Promise<void>;
}

/** The real server on an in-memory database, with a seeded city and a running sensor simulator. */
export async function startDemoServer({
  port,
  host,
  center,
  files = {},
}: DemoServerOptions): Promise<DemoServer> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'fillway-demo-'));
  const environment = { DATA_DIRECTORY: dataDirectory, JWT_SECRET: randomBytes(32).toString('hex') };
  const database = openDatabase(':memory:');
  const server = createServer({
    database,
    clock: () => new Date(),
    config: { ...loadConfig(environment), port, host, bcryptCost: DEMO_BCRYPT_COST },
    logger: createLogger('warn'),
    // The browser preview runs on another origin; a phone needs no CORS.
    middleware: [cors({ exposedHeaders: ['Date'] })],
  });
  const url = await server.listen();
  const city = await seedCity(server.context, url, center, files);

  const [{ id: orgId }] = listOrganizations(database);
  const { issuer, clientId, close: closeIssuer } = await startSsoIssuer({ redirectUris: SSO_REDIRECT_URIS });
  configureSso(server.context, { orgId, issuer, clientId }, [DEMO_EMAIL_DOMAIN]);

  const abortController = new AbortController();
  const simulation = runSimulator({
    ...city,
    platformClient: createApiClient(url, city.apiKey),
    signal: abortController.signal,
  });

  return {
    url,
    apiKey: city.apiKey,
    center: city.center,
    async close() {
      abortController.abort();
      await simulation;
      await closeIssuer();
      await server.close();
      database.close();
      await rm(dataDirectory, { recursive: true });
    },
  };
}
