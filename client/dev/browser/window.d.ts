import type { devPorts, deviceSettings } from '../devPorts';

declare global {
  interface Window {
    /** A browser test sets this before the app loads, so that one exported build serves any dev server. */
    spokelandApiPort?: number;
    /** Lets a browser test, or a person at the console, read and drive the fakes. */
    spokeland: { ports: typeof devPorts; deviceSettings: typeof deviceSettings };
  }
}
