import { once } from 'node:events';
import path from 'node:path';
import { type Position, positionSchema } from '@fillway/core';
import { InvalidArgumentError, program } from 'commander';
import concurrently from 'concurrently';
import { DEMO_COLLECTORS, DEMO_PASSWORD, DEMO_SUPERVISOR } from './demo/demoLogins';
import { type DemoServer, startDemoServer } from './demo/demoServer';
import type { InventoryFiles } from './demo/seedInventory';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

interface DevOptions extends InventoryFiles {
  center?: Position;
  apiPort: number;
  apiOnly?: boolean;
}

function parseCenter(text: string): Position {
  const [lat, lng] = text.split(',').map(Number);
  const { data: center } = positionSchema.safeParse({ lat, lng });
  if (center === undefined) throw new InvalidArgumentError('Expected latitude,longitude such as 52.09,5.12.');
  return center;
}

function printInstructions({ url, apiKey }: DemoServer, { apiOnly }: DevOptions): void {
  const frontEndRows = [
    ['Browser preview', `http://localhost:${PREVIEW_PORT}`],
    ['Console', 'http://localhost:3000/admin/'],
    ['Metro', `http://localhost:${METRO_PORT} (for a development build on a phone)`],
  ];
  const rows = [
    ...(apiOnly ? [] : frontEndRows),
    ['API', url],
    ['API key', apiKey],
    ['Supervisor', DEMO_SUPERVISOR.email],
    ['Collector', DEMO_COLLECTORS[0].email],
    ['Teammate', DEMO_COLLECTORS[1].email],
    ['Password', DEMO_PASSWORD],
  ];
  console.log(
    `\nFillway is running. Ctrl-C stops it.\n\n${rows.map(([name, value]) => `  ${name.padEnd(17)}${value}\n`).join('')}`,
  );
}

/** Resolves when all of them have ended: after Ctrl-C, or after one of them has failed. */
async function runFrontEnds({ url, center }: DemoServer): Promise<void> {
  // Without a terminal nobody can answer Expo's prompts, and there may be no network for its downloads.
  const expoEnvironment = process.stdout.isTTY
    ? {}
    : { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
  const commands = [
    {
      name: 'metro',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      cwd: path.join(ROOT_DIRECTORY, 'client'),
      env: expoEnvironment,
    },
    {
      name: 'preview',
      command: `expo start --web --port ${PREVIEW_PORT}`,
      cwd: path.join(ROOT_DIRECTORY, 'dev/preview'),
      env: {
        ...expoEnvironment,
        BROWSER: 'none',
        EXPO_PUBLIC_API_URL: url,
        EXPO_PUBLIC_DEMO_CENTER: `${center.lat},${center.lng}`,
      },
    },
    { name: 'console', command: 'vite --clearScreen false', cwd: path.join(ROOT_DIRECTORY, 'admin') },
  ];
  await concurrently(commands, { killOthersOn: ['failure', 'success'], prefixColors: 'auto' }).result.catch(
    () => {
      process.exitCode = 1;
    },
  );
}

async function runDemo(options: DevOptions): Promise<void> {
  console.log('Preparing the demo city...');
  const server = await startDemoServer({ port: options.apiPort, center: options.center, files: options });
  printInstructions(server, options);
  if (options.apiOnly) await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  else await runFrontEnds(server);
  await server.close();
}

program
  .name('npm run dev --')
  .description(
    'Runs Fillway on demo data. A file may be followed by import options, as in "bins.csv?epsg=29902".',
  )
  .option('--center <lat,lng>', 'centre of the demo city and position of the browser preview', parseCenter)
  .option('--containers <file>', 'your own containers instead of the demo city')
  .option('--zones <file>', 'your own team zones')
  .option('--addresses <file>', 'your own address points')
  .option('--api-only', 'start no Metro, preview or console')
  .option('--api-port <port>', 'with --api-only: the port of the API', Number, 3001)
  .action((options: DevOptions) => runDemo(options).catch((error: Error) => program.error(error.message)));

await program.parseAsync();
