import { expect, test, vi } from 'vitest';
import { submitToggleChange } from './optimistic-toggle';

async function submitValues(requestedValues, sendRequest) {
  const callbacks = { sendRequest, updateCache: vi.fn(), onSettled: vi.fn() };
  await Promise.allSettled(
    requestedValues.map((requestedValue) =>
      submitToggleChange({ key: 'toggle', requestedValue, ...callbacks }),
    ),
  );
  return callbacks;
}

test.each([
  { requestedValues: [true, false], expectedRequests: [true, false] },
  { requestedValues: [true, false, true], expectedRequests: [true] },
])('rapid changes $requestedValues send $expectedRequests', async ({ requestedValues, expectedRequests }) => {
  const { sendRequest } = await submitValues(requestedValues, vi.fn());
  expect(sendRequest.mock.calls.flat()).toEqual(expectedRequests);
});

test('a failed second request rolls back to the value that the first confirmed', async () => {
  const sendRequest = vi.fn().mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('offline'));
  const { updateCache } = await submitValues([true, false], sendRequest);
  expect(updateCache.mock.calls.flat()).toEqual([true, false, true]);
});
