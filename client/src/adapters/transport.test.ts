import { createTransport } from './transport';

// Jest has no XMLHttpRequest for axios to find.
jest.mock('axios', () => ({ getAdapter: jest.fn() }));

const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };

beforeEach(() => {
  globalThis.WebSocket = jest.fn();
});

test.each([
  ['https://api.example.com', 'wss://api.example.com/live'],
  ['http://localhost:8080', 'ws://localhost:8080/live'],
])('opens the socket of %s at %s', (apiUrl, expectedUrl) => {
  createTransport(apiUrl).openSocket('/live', handlers);

  expect(WebSocket).toHaveBeenCalledWith(expectedUrl);
});

test('passes on the text of a message and the close code', () => {
  const socket = createTransport('https://api.example.com').openSocket('/live', handlers);

  socket.onmessage({ data: '{"topic":"ready"}' });
  socket.onclose({ code: 4401 });

  expect(handlers.onMessage).toHaveBeenCalledWith('{"topic":"ready"}');
  expect(handlers.onClose).toHaveBeenCalledWith(4401);
});
