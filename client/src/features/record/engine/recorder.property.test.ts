import type { Fix } from '@bendline/core/track/types';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { erraticRideArbitrary } from '../../../../../test/support/fix-arbitraries';
import { relaunchApp, setUpRide } from '../../../../../test/support/recorder-fixture';
import type { Recorder } from './recorder';

const RUN_OPTIONS = { seed: 20_260_517, numRuns: 60 };

async function finishTrack(recorder: Recorder) {
  await recorder.finishRide();
  const { segments, stats } = await recorder.loadFinishedRide();
  return { segments, stats };
}

const recordTrack = async (fixes: Fix[]) => finishTrack((await setUpRide(fixes)).recorder);

test('stopping at any fix and finishing on the next launch loses no point', async () => {
  const property = fc.asyncProperty(erraticRideArbitrary, fc.nat(), async (fixes, position) => {
    const deliveredFixes = fixes.slice(0, position % (fixes.length + 1));
    const { device } = await setUpRide(deliveredFixes);
    device.nowMs += 3_600_000;
    const { recorder } = await relaunchApp(device);

    expect(await finishTrack(recorder)).toEqual(await recordTrack(deliveredFixes));
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('stopping at any fix and carrying on gives the track of an uninterrupted ride', async () => {
  const property = fc.asyncProperty(erraticRideArbitrary, fc.nat(), async (fixes, position) => {
    const stopIndex = position % (fixes.length + 1);
    const { device } = await setUpRide(fixes.slice(0, stopIndex));
    const { recorder } = await relaunchApp(device);
    await device.deliverFixes(fixes.slice(stopIndex));

    expect(await finishTrack(recorder)).toEqual(await recordTrack(fixes));
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('batching does not change the track', async () => {
  const property = fc.asyncProperty(
    erraticRideArbitrary,
    fc.integer({ min: 2, max: 300 }),
    async (fixes, batchSize) => {
      const { device, recorder } = await setUpRide([]);
      await device.deliverFixes(fixes, batchSize);

      expect(await finishTrack(recorder)).toEqual(await recordTrack(fixes));
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});
