import AsyncStorage from '@react-native-async-storage/async-storage';

import { FakeCrashReporter } from '../../../../dev/fakes/FakeCrashReporter';
import { createQueryClient, TRANSIENT_QUERY_OPTIONS } from '../../../api/queryClient';
import { PROFILE_QUERY_KEY } from '../../../api/topics';
import { persistQueries } from './persistQueries';

async function startClient(userId = '1') {
  const queryClient = createQueryClient(() => false);
  await persistQueries(queryClient, userId, new FakeCrashReporter());
  return queryClient;
}

async function fetchData(queryClient, queryKey, data, options = {}) {
  await queryClient.fetchQuery({ ...options, queryKey, queryFn: () => data });
  await jest.advanceTimersByTimeAsync(1);
}

async function listRestoredKeys(userId) {
  const queries = (await startClient(userId)).getQueryCache().getAll();
  return queries.map((query) => query.queryKey);
}

beforeEach(() => jest.useFakeTimers());

test('writes one entry for each query', async () => {
  const queryClient = await startClient();

  await fetchData(queryClient, ['packs'], []);
  await fetchData(queryClient, ['rides'], []);

  expect(await AsyncStorage.getAllKeys()).toHaveLength(2);
});

test('restores data as stale, so that it is refetched', async () => {
  await fetchData(await startClient(), ['packs'], ['pack']);

  expect((await startClient()).getQueryState(['packs'])).toMatchObject({
    data: ['pack'],
    isInvalidated: true,
  });
});

test('keeps the last data after a failed refetch', async () => {
  const queryClient = await startClient();
  await fetchData(queryClient, ['packs'], ['pack']);

  await queryClient.prefetchQuery({
    queryKey: ['packs'],
    queryFn: () => Promise.reject(new Error()),
    staleTime: 0,
  });

  expect((await startClient()).getQueryData(['packs'])).toEqual(['pack']);
});

test("does not restore another user's queries", async () => {
  await fetchData(await startClient('12'), ['packs'], []);

  expect(await listRestoredKeys('1')).toEqual([]);
});

test('does not write a transient query', async () => {
  await fetchData(await startClient(), ['cities', 'ber'], [], TRANSIENT_QUERY_OPTIONS);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('deletes the entry of a removed query', async () => {
  const queryClient = await startClient();
  await fetchData(queryClient, ['rides', '100'], {});

  queryClient.removeQueries({ queryKey: ['rides', '100'] });

  expect(await listRestoredKeys()).toEqual([]);
});

test('does not write an entry of 2 MB, counted in UTF-8 bytes', async () => {
  await fetchData(await startClient(), ['rides'], 'ö'.repeat(1_000_000));

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('evicts the oldest entry other than the profile when the cache is full', async () => {
  const queryClient = await startClient();
  await fetchData(queryClient, PROFILE_QUERY_KEY, {});

  for (const rideId of ['1', '2', '3'])
    await fetchData(queryClient, ['rides', rideId], 'x'.repeat(1_500_000));

  expect(await listRestoredKeys()).toEqual([PROFILE_QUERY_KEY, ['rides', '2'], ['rides', '3']]);
});
