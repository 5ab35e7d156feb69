import { registerRootComponent } from 'expo';

import { defineBackgroundTask } from './src/adapters/backgroundTask';
import { createNativePorts } from './src/adapters/nativePorts';
import { App } from './src/App';
import { runBackgroundSync } from './src/runBackgroundSync';

const ports = createNativePorts();

defineBackgroundTask(() => runBackgroundSync(ports));
registerRootComponent(() => <App ports={ports} />);
