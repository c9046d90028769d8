import { expect, it, vi } from 'vitest';
import { createStore } from 'zustand';
import { buildRoad, createArc, sampleRoad } from '../../../../test/support/generated-road';
import { openNodeSqlite } from '../../../../test/support/node-sqlite';
import { createLocalDatabase } from '../../db/local-database';
import { MIGRATIONS } from '../../db/migrations';
import { createRouteFollower } from './route-follower';

const threeLaps = buildRoad([createArc(300, 3 * 360)]);

function launchApp(database = createLocalDatabase(async () => openNodeSqlite(), MIGRATIONS)) {
  const sessionState = createStore(() => ({ session: null }));
  const recorder = { store: createStore(() => ({ ride: { id: 'ride' } })), subscribeToFixes: vi.fn() };
  const follower = createRouteFollower(
    { database, sessionState, crashReporter: { reportError: vi.fn() } },
    recorder,
  );
  const waitForDatabase = () => new Promise((resolve) => setTimeout(resolve));

  return {
    database,
    follower,
    async setAccount(userId) {
      sessionState.setState({ session: userId && { userId } });
      await waitForDatabase();
    },
    async removeRide() {
      recorder.store.setState({ ride: null });
      await waitForDatabase();
    },
    rideRoad: (road) => sampleRoad(road, 20).forEach(recorder.subscribeToFixes.mock.calls[0][0]),
  };
}

async function startFollowing() {
  const app = launchApp();
  await app.setAccount('mara');
  await app.follower.followRoute('mara', 'Three laps', [sampleRoad(threeLaps, 20)]);
  return app;
}

it('continues on the same lap after a restart', async () => {
  const app = await startFollowing();
  app.rideRoad(threeLaps.slice(0, 2500));
  const restarted = launchApp(app.database);
  await restarted.setAccount('mara');
  restarted.rideRoad(threeLaps.slice(2900, 3001));
  expect(restarted.follower.store.getState().progress.completedM).toBeCloseTo(3000, -2);
});

it("does not show one account's route to another", async () => {
  const app = await startFollowing();
  await app.setAccount(null);
  await app.setAccount('jonas');
  expect(app.follower.store.getState().route).toBeNull();
});

it('keeps the route through a sign-out', async () => {
  const app = await startFollowing();
  await app.setAccount(null);
  await app.removeRide();
  await app.setAccount('mara');
  expect(app.follower.store.getState().route.title).toBe('Three laps');
});

it('deletes the route when its ride ends', async () => {
  const app = await startFollowing();
  await app.removeRide();
  expect(await app.database.query('SELECT * FROM followed_routes')).toEqual([]);
});
