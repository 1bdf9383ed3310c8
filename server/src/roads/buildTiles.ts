import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { buildTileConfig, VALHALLA_PACKAGE } from './valhalla';

/** The log line with which the builder starts each of its long stages. */
const STAGES = [
  { logText: 'Parsing ways', message: 'Reading ways' },
  { logText: 'Parsing nodes', message: 'Reading nodes' },
  { logText: 'Creating graph edges', message: 'Building the road graph' },
  { logText: 'Enhancing local graph', message: 'Assigning speeds and turn costs' },
  { logText: 'Validating, finishing', message: 'Validating the road graph' },
];

/** The package's command exits with 0 when a signal kills the builder, so it is asked only for the path. */
async function findBuilderFile(): Promise<string> {
  const packageDirectory = path.dirname(createRequire(import.meta.url).resolve(VALHALLA_PACKAGE));
  const commandFile = path.join(packageDirectory, 'bin', 'valhalla-cli.js');
  const { stdout } = await promisify(execFile)(process.execPath, [commandFile, 'print_bin_path']);
  return path.join(stdout.trim(), 'valhalla_build_tiles');
}

export async function buildTiles(
  inputFile: string,
  graphDirectory: string,
  onProgress: (message: string) => void,
): Promise<void> {
  const config = JSON.stringify(buildTileConfig(graphDirectory));
  const builder = spawn(await findBuilderFile(), ['--inline-config', config, path.resolve(inputFile)], {
    cwd: graphDirectory,
  });
  createInterface(builder.stdout).on('line', (line) => {
    const stage = STAGES.find(({ logText }) => line.includes(logText));
    if (stage) onProgress(stage.message);
  });
  const [errorOutput] = await Promise.all([text(builder.stderr), once(builder, 'close')]);
  if (builder.exitCode !== 0) {
    const exitStatus = builder.signalCode ?? builder.exitCode;
    throw new Error(
      `Cannot build a road graph from inputFile ${inputFile}; expected a complete .osm.pbf file. ` +
        `valhalla_build_tiles exited with ${exitStatus}: ${errorOutput.trim()}`,
    );
  }
}
