import { execFile } from 'node:child_process';
import { createServer } from 'node:http';
import { promisify } from 'node:util';

import serveHandler from 'serve-handler';

import { DevServer } from './DevServer';
import { listenOnFreePort } from './listenOnFreePort';
import { APP_EXPORT_DIRECTORY, REPOSITORY_DIRECTORY, SERVER_BINARY_PATH } from './paths';

async function runCommand(command: string, commandArguments: string[]): Promise<void> {
  await promisify(execFile)(command, commandArguments, { cwd: REPOSITORY_DIRECTORY });
}

/** Builds both dev entries once, and serves the app unless `E2E_APP_URL` names a running Metro. */
export default async function setUpTestRun() {
  await runCommand('go', ['-C', 'server', 'build', '-o', SERVER_BINARY_PATH, './dev']);

  // Without a database, the run fails here once, with the dev server's own advice.
  const probeServer = await DevServer.start({ isSeeded: false });
  await probeServer.stop();

  if (process.env.E2E_APP_URL) return undefined;

  await runCommand('npm', ['run', 'export', '--workspace', '@spokeland/dev']);
  const appServer = createServer((request, response) => {
    const rewrites = [{ source: '**', destination: '/index.html' }];
    void serveHandler(request, response, { public: APP_EXPORT_DIRECTORY, rewrites });
  });
  process.env.E2E_APP_URL = `http://127.0.0.1:${await listenOnFreePort(appServer)}`;
  return () => void appServer.close();
}
