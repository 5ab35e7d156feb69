// Must be the first import for Fast Refresh in the browser.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { deviceSettings, devPorts } from './devPorts';
import { DevTools } from './menu/DevTools';
import { startClockSync } from './syncClock';

window.spokeland = { ports: devPorts, deviceSettings };
startClockSync();

registerRootComponent(() => (
  <App ports={devPorts}>
    <DevTools />
  </App>
));
