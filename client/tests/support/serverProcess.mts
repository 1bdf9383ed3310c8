// The real server for the screen tests, with one extra route that seeds it. serverSetup.ts forks this file.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { loadConfig } from '../../../server/src/config';
import { createServer } from '../../../server/src/createServer';
import { openDatabase } from '../../../server/src/database/connection';
import { createLogger } from '../../../server/src/logger';
import { seedOrganization, TEST_BCRYPT_COST, TEST_PASSWORD } from '../../../server/tests/support/seed';

const dataDirectory = mkdtempSync(path.join(tmpdir(), 'fillway-'));
const config = loadConfig({
  HOST: '127.0.0.1',
  PORT: '0',
  JWT_SECRET: 'a secret for the screen tests, 32 characters or more',
  DATA_DIRECTORY: dataDirectory,
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
});

const organizationsById = new Map();
const seedRoutes = express.Router();
seedRoutes.post('/seed', express.json(), (request, response) => {
  const organization = seedOrganization(server.context, request.body);
  organizationsById.set(organization.orgId, organization);
  response.json({ ...organization, password: TEST_PASSWORD });
});
seedRoutes.post('/seed/:orgId/:methodName', express.json({ limit: '10mb' }), (request, response) => {
  const addEntity = organizationsById.get(request.params.orgId)[request.params.methodName];
  response.json(request.body.map((seed: object) => addEntity(seed)));
});

const server = createServer({
  database: openDatabase(':memory:'),
  clock: () => new Date(),
  config: { ...config, bcryptCost: TEST_BCRYPT_COST },
  logger: createLogger(config.logLevel),
  middleware: [seedRoutes],
});

process.send?.(await server.listen());
process.on('disconnect', () => {
  rmSync(dataDirectory, { recursive: true });
  process.exit();
});
