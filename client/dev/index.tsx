// Must be the first import for Fast Refresh in the browser.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { deviceSettings, devPorts } from './devPorts';

window.spokeland = { ports: devPorts, deviceSettings };

registerRootComponent(() => <App ports={devPorts} />);
