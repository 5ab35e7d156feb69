import { getAdapter } from 'axios';
import { addDays, getISODay } from 'date-fns';

import { DevApi } from '../../client/dev/DevApi';
import { type ServerProcess, startServerProcess } from './serverProcess';

/** A Friday of week 2025-W19, which in Berlin resets at 2025-05-11T22:00:00Z. */
const UNSEEDED_START_TIME = new Date('2025-05-09T12:00:00Z');
const FRIDAY = 5;

/** The seed ends today, so its clock stays in this week. */
function getSeededStartTime(): Date {
  const now = new Date();
  return addDays(now, Math.max(FRIDAY - getISODay(now), 0));
}

/** A dev server on its own database. Its clock starts late in the week, to leave room for earlier rides. */
export class DevServer extends DevApi {
  private constructor(readonly process: ServerProcess) {
    super({ apiUrl: `http://127.0.0.1:${process.port}`, httpAdapter: getAdapter('fetch') });
  }

  static async start({ isSeeded }: { isSeeded: boolean }): Promise<DevServer> {
    const server = new DevServer(await startServerProcess(isSeeded));
    await server.setClock(isSeeded ? getSeededStartTime() : UNSEEDED_START_TIME);
    return server;
  }

  stop(): Promise<void> {
    return this.process.stop();
  }
}
