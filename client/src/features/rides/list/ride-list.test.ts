import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  advanceTime,
  createSyncFixture,
  resolveWithTimers,
} from '../../../../../test/support/sync/sync-fixture';
import { ConnectionError } from '../../../api/api-error';
import { createRideList } from './ride-list';
import { groupRidesByMonth } from './ride-months';

/** `month` is 1 to 12, in the local time zone. */
const createTime = (month, day = 15, hour = 12, minute = 0) => new Date(2026, month - 1, day, hour, minute);

function addServerRides({ addServerRide }, rideCountsByMonth) {
  for (const [month, rideCount] of Object.entries(rideCountsByMonth))
    for (let minute = 0; minute < rideCount; minute += 1)
      addServerRide(createTime(Number(month), 15, 12, minute).toISOString());
}

function createList({ phone, accountId }, bikeId = undefined) {
  const list = createRideList(phone.rideStore, phone.rideDownloader, { accountId, bikeId });
  list.watchStore();
  return list;
}

async function openList(fixture, bikeId = undefined) {
  const list = createList(fixture, bikeId);
  await resolveWithTimers(list.refreshRides());
  return list;
}

const listRideIds = (list) => list.state.getState().rides.map((ride) => ride.id);

function listMonths(list) {
  const { rides, incompleteMonthStartMs } = list.state.getState();
  return groupRidesByMonth(rides, incompleteMonthStartMs).filter((row) => row.type === 'month');
}

it('lists stored rides before the server replies', async () => {
  const fixture = createSyncFixture();
  const ride = await fixture.saveSyncedRide();
  const list = createList(fixture);
  void list.refreshRides();
  await advanceTime(0);
  expect(listRideIds(list)).toEqual([ride.id]);
});

it('totals a month that spans three pages', async () => {
  const fixture = createSyncFixture();
  addServerRides(fixture, { 6: 45, 5: 100 });
  const [june] = listMonths(await openList(fixture));
  expect(june).toMatchObject({ rideCount: 45, distanceM: 45_000, movingSeconds: 4500, isComplete: true });
});

it('marks the month in which the downloaded pages end as incomplete', async () => {
  const fixture = createSyncFixture();
  addServerRides(fixture, { 6: 45, 5: 100 });
  const [, may] = listMonths(await openList(fixture));
  expect(may).toMatchObject({ rideCount: 15, isComplete: false });
});

it('downloads only the pages that the first months need', async () => {
  const fixture = createSyncFixture();
  addServerRides(fixture, { 6: 12, 5: 12, 4: 500 });
  await openList(fixture);
  expect(fixture.network.requests).toHaveLength(2);
});

it('pages through every ride once, also with equal start times', async () => {
  const fixture = createSyncFixture();
  for (let index = 0; index < 90; index += 1)
    fixture.addServerRide(createTime(1 + (index % 6)).toISOString());
  const list = await openList(fixture);
  await resolveWithTimers(list.prefetchRides(90));
  expect(listRideIds(list).sort()).toEqual([...fixture.server.rides.keys()].sort());
});

it('pages through stored rides with no network', async () => {
  const fixture = createSyncFixture();
  addServerRides(fixture, { 6: 25, 5: 25, 4: 25 });
  await resolveWithTimers((await openList(fixture)).prefetchRides(75));
  fixture.network.faults.push('unreachable');

  const list = createList(fixture);
  await expect(resolveWithTimers(list.refreshRides())).rejects.toBeInstanceOf(ConnectionError);
  expect(listRideIds(list)).toHaveLength(25);
  await list.prefetchRides(60);

  expect(listRideIds(list)).toHaveLength(75);
});

it('inserts a saved ride by its start time', async () => {
  const fixture = createSyncFixture();
  addServerRides(fixture, { 7: 1, 5: 1 });
  const list = await openList(fixture);
  const ride = await fixture.saveRide({ startedAtMs: createTime(6).getTime() });
  await advanceTime(0);
  expect(listRideIds(list).indexOf(ride.id)).toBe(1);
});

it("removes a ride from one bike's list, but not from the phone, when another phone changes its bike", async () => {
  const fixture = createSyncFixture();
  const bikeId = randomUUID();
  fixture.server.bikeIds.add(bikeId);
  const [keptRide, movedRide] = [
    await fixture.saveSyncedRide({ bikeId }),
    await fixture.saveSyncedRide({ bikeId }),
  ];
  fixture.server.rides.get(movedRide.id).bikeId = randomUUID();

  expect(listRideIds(await openList(fixture, bikeId))).toEqual([keptRide.id]);
  expect(await fixture.findRide(movedRide.id)).toMatchObject({ id: movedRide.id });
});

it('splits months at local midnight', async () => {
  const fixture = createSyncFixture();
  for (const time of [createTime(6, 1, 0, 0), createTime(5, 31, 23, 59), createTime(5, 1, 0, 0)])
    fixture.addServerRide(time.toISOString());
  expect(listMonths(await openList(fixture)).map((month) => month.rideCount)).toEqual([1, 2]);
});
