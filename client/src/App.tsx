import '../global.css';

import { ExpoRoot } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { AppProviders } from './AppProviders';
import type { Ports } from './ports/ports';

// An explicit context lets an entry point outside this project's root use the same routes.
const routeContext = require.context('../app', true, /\.tsx$/);

/** `children` render above the routes, with access to the ports and the session. */
export function App({ ports, children }: PropsWithChildren<{ ports: Ports }>) {
  return (
    <AppProviders ports={ports}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}
