import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { listenOnFreePort } from './listenOnFreePort';
import { SERVER_BINARY_PATH } from './paths';

const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 100;

export interface ServerProcess {
  port: number;
  getOutput(): string;
  /** Resolves once the server has dropped its database and exited. */
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

/** Names a new database on the PostgreSQL server of `DATABASE_URL`, by default the local one. */
function createDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres:///');
  url.pathname = `/spokeland_e2e_${randomBytes(6).toString('hex')}`;
  // These parameters override the path, and the database that the URL names is dropped afterwards.
  for (const name of ['dbname', 'database']) url.searchParams.delete(name);
  return url.href;
}

async function isReady(port: number): Promise<boolean> {
  const response = await fetch(`http://127.0.0.1:${port}/healthz`).catch(() => undefined);
  return response?.ok ?? false;
}

export async function startServerProcess(isSeeded: boolean): Promise<ServerProcess> {
  const port = await findFreePort();
  const child = spawn(SERVER_BINARY_PATH, [`-seed=${isSeeded}`, '-drop-database'], {
    env: { ...process.env, PORT: String(port), DATABASE_URL: createDatabaseUrl() },
  });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  async function stop() {
    child.kill('SIGTERM');
    await closed;
  }

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isReady(port))) {
    if (child.exitCode !== null || Date.now() > deadlineMs) {
      await stop();
      throw new Error(`The dev server did not start:\n${output}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { port, getOutput: () => output, stop };
}
