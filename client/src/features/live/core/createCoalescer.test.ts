import { createCoalescer } from './createCoalescer';

beforeEach(() => jest.useFakeTimers());

test('flushes the distinct items of a burst once', async () => {
  const flush = jest.fn();
  const coalescer = createCoalescer(flush);

  coalescer.add(['rides']);
  coalescer.add(['territory', 'rides']);
  await jest.runAllTimersAsync();

  expect(flush.mock.calls).toEqual([[['rides', 'territory']]]);
});

test('holds later items until the running flush ends', async () => {
  const flush = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 10_000)));
  const coalescer = createCoalescer(flush);
  coalescer.add(['rides']);
  await jest.advanceTimersByTimeAsync(1000);

  coalescer.add(['packs']);
  await jest.advanceTimersByTimeAsync(5000);
  expect(flush).toHaveBeenCalledTimes(1);

  await jest.runAllTimersAsync();
  expect(flush).toHaveBeenLastCalledWith(['packs']);
});

test('flushes nothing after it is cancelled', async () => {
  const flush = jest.fn();
  const coalescer = createCoalescer(flush);

  coalescer.add(['rides']);
  coalescer.cancel();
  await jest.runAllTimersAsync();

  expect(flush).not.toHaveBeenCalled();
});
