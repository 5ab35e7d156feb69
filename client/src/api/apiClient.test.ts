import { AxiosError } from 'axios';

import { buildFailure, FakeBackend, NETWORK_FAILURE } from '../../tests/support/FakeBackend';
import { createApiClient } from './apiClient';

function createTestClient(routes) {
  const backend = new FakeBackend(routes);
  const onError = jest.fn();
  return { backend, onError, api: createApiClient({ transport: backend, token: 'secret', onError }) };
}

test('sends the session token as a bearer header', async () => {
  const { api, backend } = createTestClient();

  await api.get('/me');

  expect(backend.requests[0].headers.Authorization).toBe('Bearer secret');
});

test('keeps a path parameter within its segment', async () => {
  const { api, backend } = createTestClient();

  await api.get('/cells/{cellId}', { path: { cellId: '../me?x' } });

  expect(backend.requests[0].path).toEqual({ cellId: '..%2Fme%3Fx' });
});

test('joins an array parameter with commas and omits an undefined one', async () => {
  const { api, backend } = createTestClient();

  await api.get('/cells', { query: { bbox: [13, 52, 13.5, 52.5], week: undefined } });

  expect(backend.requests[0].query).toEqual({ bbox: '13,52,13.5,52.5' });
});

test('keeps typed text intact in a query parameter', async () => {
  const { api, backend } = createTestClient({ 'GET /cities': [] });

  await api.get('/cities', { query: { q: 'São & 100%+#' } });

  expect(backend.requests[0].query).toEqual({ q: 'São & 100%+#' });
});

test("rejects with the server's code, field and status", async () => {
  const { api } = createTestClient({
    'PATCH /me': buildFailure(409, 'name_taken', { field: 'displayName' }),
  });

  await expect(api.patch('/me', { body: {} })).rejects.toMatchObject({
    code: 'name_taken',
    field: 'displayName',
    status: 409,
  });
});

test('rejects with the code network when no response arrives', async () => {
  const { api } = createTestClient({ 'GET /me': NETWORK_FAILURE });

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'network', status: undefined });
});

test.each([
  [413, 'limit_exceeded'],
  [429, 'rate_limited'],
  [502, 'unavailable'],
])("reads a proxy's HTML page with status %d as %s", async (status, code) => {
  const error = new AxiosError('failure', undefined, undefined, undefined, { status, data: '<html></html>' });
  const api = createApiClient({ transport: { apiUrl: '', httpAdapter: () => Promise.reject(error) } });

  await expect(api.get('/me')).rejects.toMatchObject({ code, status });
});

test('does not report an aborted request as a failure', async () => {
  const { api, onError } = createTestClient();
  const controller = new AbortController();
  controller.abort();

  await expect(api.get('/me', { signal: controller.signal })).rejects.toThrow();
  expect(onError).not.toHaveBeenCalled();
});
