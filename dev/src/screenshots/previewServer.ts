import { execFile } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';

const PREVIEW_DIRECTORY = path.resolve(import.meta.dirname, '../../preview');

/** Exports the browser preview and serves it until the process ends. Resolves to its URL. */
export async function servePreview(): Promise<string> {
  await promisify(execFile)('expo', ['export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = express()
    .use(express.static(path.join(PREVIEW_DIRECTORY, 'dist')))
    // The web export omits the density suffix from an image's URL, and markers exist in one density.
    .get(/\/markers\/[^@]+\.png$/, (request, response) =>
      response.redirect(request.path.replace('.png', '@3x.png')),
    )
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  server.unref();
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
