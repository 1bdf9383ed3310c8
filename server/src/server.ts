import dotenv from 'dotenv';
import { loadConfig } from './config';
import { createServer } from './createServer';
import { openDataDirectory } from './database/connection';
import { createLogger } from './logger';

async function runServer(): Promise<void> {
  dotenv.config({ quiet: true });
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  // A log file on a full disk loses lines. Without a listener, the failed write would end the process.
  process.stdout.on('error', () => {});
  const database = openDataDirectory(config.dataDirectory);
  const server = createServer({ database, clock: () => new Date(), config, logger });

  // The listeners stay registered, because npm forwards a signal that the process group has already received.
  const shutdownRequest = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

  const url = await server.listen();
  logger.info({ url, dataDirectory: config.dataDirectory }, 'Listening');

  await shutdownRequest;
  logger.info('Finishing open requests');
  await server.close();
  database.close();
  logger.info('Stopped');
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
