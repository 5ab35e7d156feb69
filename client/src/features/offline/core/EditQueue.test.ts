import { ApiError } from '../../../api/apiError';
import { EditQueue } from './EditQueue';

const buildEdit = (id) => ({ id, type: 'deletePack', packId: '10' });
const buildError = (status, retryAfterS) =>
  new ApiError({ code: 'internal', message: 'failure', status, retryAfterS });

async function startQueue({ isOffline = false, save = async () => undefined } = {}) {
  const sendEdit = jest.fn();
  const queue = new EditQueue({
    sendEdit,
    isOffline: () => isOffline,
    onSettled: jest.fn(),
    onError: jest.fn(),
  });
  await queue.start({ load: async () => [], save });
  return { queue, sendEdit, listSentIds: () => sendEdit.mock.calls.map(([edit]) => edit.id) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('sends an edit only after it is saved', async () => {
  const { queue, listSentIds } = await startQueue({
    save: () => new Promise((resolve) => setTimeout(resolve, 50)),
  });

  queue.enqueue(buildEdit('a'));
  await jest.advanceTimersByTimeAsync(49);
  expect(listSentIds()).toEqual([]);

  await jest.advanceTimersByTimeAsync(1);
  expect(listSentIds()).toEqual(['a']);
});

test('sends an edit even when storage is full', async () => {
  const { queue } = await startQueue({ save: () => Promise.reject(new Error('disk is full')) });

  expect(await queue.submit(buildEdit('a'))).toEqual({ status: 'applied' });
});

test.each([undefined, 408, 429, 500, 503])(
  'retries after status %p before sending a later edit',
  async (status) => {
    const { queue, sendEdit, listSentIds } = await startQueue();
    sendEdit.mockRejectedValueOnce(buildError(status));

    queue.enqueue(buildEdit('a'));
    queue.enqueue(buildEdit('b'));
    await jest.runAllTimersAsync();

    expect(listSentIds()).toEqual(['a', 'a', 'b']);
  },
);

test.each([400, 403, 404, 409, 422])(
  'drops an edit refused with status %d and sends the next',
  async (status) => {
    const { queue, sendEdit, listSentIds } = await startQueue();
    sendEdit.mockRejectedValueOnce(buildError(status));

    queue.enqueue(buildEdit('a'));
    queue.enqueue(buildEdit('b'));
    await jest.runAllTimersAsync();

    expect(listSentIds()).toEqual(['a', 'b']);
    expect(queue.store.getState()).toMatchObject({ edits: [{ id: 'b' }], refusals: [{ edit: { id: 'a' } }] });
  },
);

test('doubles the retry delay up to 30 seconds', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { queue, sendEdit } = await startQueue();
  const startMs = Date.now();
  const attemptTimesS = [];
  sendEdit.mockImplementation(async () => {
    attemptTimesS.push((Date.now() - startMs) / 1000);
    throw buildError(503);
  });

  queue.enqueue(buildEdit('a'));
  await jest.advanceTimersByTimeAsync(100_000);
  Math.random.mockRestore();

  expect(attemptTimesS).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test("waits out the server's retryAfterS", async () => {
  const { queue, sendEdit, listSentIds } = await startQueue();
  sendEdit.mockRejectedValueOnce(buildError(429, 60));

  queue.enqueue(buildEdit('a'));
  await jest.advanceTimersByTimeAsync(59_000);
  expect(listSentIds()).toEqual(['a']);

  await jest.advanceTimersByTimeAsync(1000);
  expect(listSentIds()).toEqual(['a', 'a']);
});

test('does not resend an edit that is in flight', async () => {
  const { queue, sendEdit, listSentIds } = await startQueue();
  sendEdit.mockReturnValue(new Promise(() => undefined));

  queue.enqueue(buildEdit('a'));
  queue.replay();
  await jest.runAllTimersAsync();

  expect(listSentIds()).toEqual(['a']);
});

test('sends nothing more after it is stopped', async () => {
  const { queue, sendEdit, listSentIds } = await startQueue();
  sendEdit.mockRejectedValueOnce(buildError(503));
  await queue.submit(buildEdit('a'));

  queue.stop();
  await jest.runAllTimersAsync();

  expect(listSentIds()).toEqual(['a']);
});

describe('submit', () => {
  test("resolves with the server's pack", async () => {
    const { queue, sendEdit } = await startQueue();
    sendEdit.mockResolvedValue({ id: '10' });

    expect(await queue.submit(buildEdit('a'))).toEqual({ status: 'applied', pack: { id: '10' } });
  });

  test('resolves as queued while offline', async () => {
    const { queue } = await startQueue({ isOffline: true });

    expect(await queue.submit(buildEdit('a'))).toEqual({ status: 'queued' });
  });

  test('resolves as queued when an earlier edit has to be retried', async () => {
    const { queue, sendEdit } = await startQueue();
    sendEdit.mockRejectedValue(buildError(503));
    queue.enqueue(buildEdit('a'));

    expect(await queue.submit(buildEdit('b'))).toEqual({ status: 'queued' });
  });

  test('leaves a refusal to its caller', async () => {
    const { queue, sendEdit } = await startQueue();
    const error = buildError(409);
    sendEdit.mockRejectedValue(error);

    await expect(queue.submit(buildEdit('a'))).rejects.toBe(error);
    expect(queue.store.getState().refusals).toEqual([]);
  });
});
