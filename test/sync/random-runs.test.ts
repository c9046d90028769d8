import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it, onTestFinished, vi } from 'vitest';
import { ApiError, ConnectionError } from '../../client/src/api/api-error';
import { ALL_TIME } from '../../client/src/features/rides/store/rides-db';
import { createModelNetwork } from '../support/sync/model-network';
import { runArbitrary } from '../support/sync/random-steps';
import { normalizeRecords, runSteps } from '../support/sync/run-steps';
import { createServerModel } from '../support/sync/server-model';
import { advanceTime, advanceUntilIdle } from '../support/sync/sync-fixture';
import { SyncPhone } from '../support/sync/sync-phone';

const ACCOUNT_IDS = [randomUUID(), randomUUID()];
const TIMEOUT_MS = 300_000;

const isInjectedFault = ({ error }) =>
  error instanceof ConnectionError || (error instanceof ApiError && error.status >= 500);

async function checkRun({ steps, faults }) {
  const server = createServerModel();
  const network = createModelNetwork(server);
  const phone = new SyncPhone(network.createApi);
  const createSession = (accountIndex) => network.createSession(ACCOUNT_IDS[accountIndex]);
  network.faults.push(...faults);

  const { expected, ownerIdsByRecordId } = await runSteps(phone, steps, { createSession, advanceTime });

  network.faults.length = 0;
  phone.setOnline(true);
  await advanceUntilIdle();
  for (const accountId of ACCOUNT_IDS) {
    phone.setSession(network.createSession(accountId));
    await advanceUntilIdle();
    for (const { id, ownerId, title } of await phone.rideStore.listRides({ accountId }, ALL_TIME))
      expect(expected.rides).toContainEqual({ id, ownerId, title });
  }

  expect(normalizeRecords(server)).toEqual(normalizeRecords(expected));
  expect(server.insertions.filter(({ id, ownerId }) => ownerIdsByRecordId.get(id) !== ownerId)).toEqual([]);
  expect(await phone.countRows('upload_jobs')).toBe(0);
  expect([...phone.fileNames]).toEqual([]);
  expect(phone.crashReports.filter((report) => !isInjectedFault(report))).toEqual([]);
  phone.closePhone();
}

it(
  'delivers each ride, photo and post exactly once, under the right account, over 1,000 random runs',
  async () => {
    vi.useFakeTimers();
    onTestFinished(() => vi.useRealTimers());
    await fc.assert(fc.asyncProperty(runArbitrary, checkRun), { seed: 3, numRuns: 1000 });
  },
  TIMEOUT_MS,
);
