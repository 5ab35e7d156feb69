import { FakeBackend } from '../../../../tests/support/FakeBackend';
import { LiveConnection } from './LiveConnection';

const ABNORMAL_CLOSE_CODE = 1006;
const AUTHENTICATE_COMMAND = { type: 'authenticate', token: 'secret' };
const WATCH_COMMAND = { type: 'watch', lat: 48.1, lon: 11.6 };

async function openConnection() {
  const backend = new FakeBackend();
  const openSocket = jest.fn(backend.openSocket);
  const handlers = { onEvent: jest.fn(), onDisconnect: jest.fn(), onSessionExpired: jest.fn() };
  const connection = new LiveConnection({ openSocket });
  connection.open('secret', handlers);
  await jest.runAllTimersAsync();
  return { backend, connection, handlers, openSocket };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('sends the token in the first message, not in the URL', async () => {
  const { backend, openSocket } = await openConnection();

  expect(openSocket).toHaveBeenCalledWith('/live', expect.anything());
  expect(backend.liveCommands).toEqual([AUTHENTICATE_COMMAND]);
});

test('ignores an unknown topic', async () => {
  const { backend, handlers } = await openConnection();

  backend.emitLiveEvent('badges');
  backend.emitLiveEvent('packs');

  expect(handlers.onEvent.mock.calls).toEqual([['packs']]);
});

test('repeats the watch command after reconnecting', async () => {
  const { backend, connection } = await openConnection();
  connection.watch({ lat: 48.1, lon: 11.6 });

  backend.closeSockets(ABNORMAL_CLOSE_CODE);
  await jest.runAllTimersAsync();

  expect(backend.liveCommands).toEqual([
    AUTHENTICATE_COMMAND,
    WATCH_COMMAND,
    AUTHENTICATE_COMMAND,
    WATCH_COMMAND,
  ]);
});

test('backs off while the server is down', async () => {
  const { backend, openSocket } = await openConnection();
  openSocket.mockClear();

  backend.isDown = true;
  backend.closeSockets(ABNORMAL_CLOSE_CODE);
  await jest.advanceTimersByTimeAsync(20_000);

  // After at most 1, 3, 7 and 15 seconds.
  expect(openSocket).toHaveBeenCalledTimes(4);
});

test('reports an expired session and does not reconnect', async () => {
  const { backend, handlers } = await openConnection();

  backend.closeSockets(4401);
  await jest.runAllTimersAsync();

  expect(handlers.onSessionExpired).toHaveBeenCalledTimes(1);
  expect(backend.openSockets.size).toBe(0);
});

test('does not reconnect after it is closed', async () => {
  const { backend, connection } = await openConnection();
  backend.closeSockets(ABNORMAL_CLOSE_CODE);

  connection.close();
  await jest.runAllTimersAsync();

  expect(backend.openSockets.size).toBe(0);
});
