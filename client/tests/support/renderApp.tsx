import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import type { DeviceSettings } from '../../dev/fakes/deviceSettings';
import type { Session } from '../../src/api/schema';
import { AppProviders } from '../../src/AppProviders';
import { SESSION_KEY } from '../../src/store/sessionStorage';
import { createTestPorts, type TestPortOptions, type TestPorts } from './createTestPorts';
import { TEST_NOW, TEST_SESSION } from './fixtures';

export interface RenderAppOptions extends TestPortOptions {
  url?: string;
  /** Null starts the app signed out. */
  session?: Session | null;
  /** Prepares the fakes before the app starts. */
  configurePorts?: (ports: TestPorts) => void;
  /** Route modules by their path under app/, added to the real ones or replacing them. */
  routeOverrides?: Record<string, () => ReactElement | null>;
}

/** Renders wait for the end of an `act` call, and each render can start further requests. */
const SETTLE_ROUND_COUNT = 5;

/** Advances the fake timers and the clock port, and lets the resulting requests and renders finish. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Moves the app to the background or the foreground. */
export async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await advanceTime();
}

const appStateListeners = new Set<(state: AppStateStatus) => void>();

function resetAppState() {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
}

/** Starts the real routes on fake ports and fake timers at `TEST_NOW`, and waits for the first requests. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { url = '/', session = TEST_SESSION, configurePorts, routeOverrides = {} } = options;
  jest.useFakeTimers({ now: TEST_NOW });
  resetAppState();

  const { backend, deviceSettings, ports } = createTestPorts(options);
  if (session) await ports.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  configurePorts?.(ports);

  function Wrapper({ children }: PropsWithChildren) {
    return <AppProviders ports={ports}>{children}</AppProviders>;
  }

  async function launch(initialUrl: string) {
    renderRouter({ appDir: './app', overrides: routeOverrides }, { initialUrl, wrapper: Wrapper });
    await advanceTime();
  }

  /** A cold start that keeps only what the app wrote to storage. */
  async function restart(initialUrl = url) {
    screen.unmount();
    await advanceTime();
    await launch(initialUrl);
  }

  async function setDevice(settings: Partial<DeviceSettings>) {
    act(() => deviceSettings.setState(settings));
    await advanceTime();
  }

  /** Moves the clock port without running the timers in between. */
  async function setNow(isoTime: string) {
    act(() => ports.clock.setNow(new Date(isoTime)));
    await advanceTime();
  }

  await launch(url);
  return { backend, ports, restart, setDevice, setNow };
}
