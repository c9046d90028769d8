import { MutationObserver, QueryClient } from '@tanstack/react-query';
import { beforeEach, expect, test, vi } from 'vitest';
import { queryKeys } from '../../api/query-keys';
import { computeBikeOrder, createReorderMutation } from './bike-order';

const BIKES = ['a', 'b', 'c'].map((id, sortIndex) => ({ id, sortIndex }));

let queryClient;
let reorderBikes;

beforeEach(() => {
  queryClient = new QueryClient();
  queryClient.setQueryData(queryKeys.bikes('owner'), BIKES);
  reorderBikes = vi.fn();
});

function submitOrder(bikeIds) {
  const options = createReorderMutation({ reorderBikes }, queryClient, 'owner');
  return new MutationObserver(queryClient, options).mutate(bikeIds);
}

function getCachedOrder() {
  return queryClient.getQueryData(queryKeys.bikes('owner')).map(({ id }) => id);
}

test.each([
  [0, 2, ['b', 'c', 'a']],
  [2, 1, ['a', 'c', 'b']],
])('moving index %i to %i gives %j', (fromIndex, toIndex, expected) => {
  expect(computeBikeOrder(BIKES, fromIndex, toIndex)).toEqual(expected);
});

test('the cache has the new order before the response', async () => {
  reorderBikes.mockImplementation(async () => getCachedOrder());
  expect(await submitOrder(['c', 'a', 'b'])).toEqual(['c', 'a', 'b']);
});

test('two failed moves roll back to the original order', async () => {
  reorderBikes.mockRejectedValue(new Error('offline'));
  await Promise.allSettled([submitOrder(['b', 'a', 'c']), submitOrder(['b', 'c', 'a'])]);
  expect(getCachedOrder()).toEqual(['a', 'b', 'c']);
});

test('a failed move rolls back to the last confirmed order', async () => {
  reorderBikes.mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('offline'));
  await Promise.allSettled([submitOrder(['b', 'a', 'c']), submitOrder(['b', 'c', 'a'])]);
  expect(getCachedOrder()).toEqual(['b', 'a', 'c']);
});
