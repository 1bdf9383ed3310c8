import { fork } from 'node:child_process';
import path from 'node:path';

/** Jest's `globalSetup`: one server for all test files. It exits when Jest does. */
export default async function startServerProcess() {
  const child = fork(path.join(__dirname, 'serverProcess.mts'), { execArgv: ['--import', 'tsx'] });
  process.env.TEST_API_URL = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`The test server exited with code ${exitCode}`)));
  });
  child.unref();
  child.channel?.unref();
}
