import { encodeImage } from '@bendline/server/adapters/image-encoder';
import { writeImageFiles } from '@bendline/server/services/image-file.service';
import { sweepExpiredData } from '@bendline/server/services/sweep.service';
import { afterEach, expect, test, vi } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { dumpTables, listMediaFiles } from '../support/stored-data';
import { createBike } from '../support/test-bikes';
import { createJpeg, uploadImage } from '../support/test-images';
import { createRider } from '../support/test-rider';

const backend = await startSharedBackend({ LOG_LEVEL: 'silent' });
const { parts } = backend;
const rider = await createRider(backend);

afterEach(() => vi.restoreAllMocks());

/** Moves stored deadlines back by `interval`, then sweeps twice at once, as two servers would. */
async function sweepAfter(interval: string) {
  await parts.database.query('UPDATE images SET expires_at = expires_at - $1::interval', [interval]);
  await parts.database.query('UPDATE file_removals SET due_at = due_at - $1::interval', [interval]);
  await parts.database.query('UPDATE sign_in_codes SET expires_at = expires_at - $1::interval', [interval]);
  await Promise.all([sweepExpiredData(parts), sweepExpiredData(parts)]);
}

async function countSweptFiles(interval: string) {
  const filesBefore = await listMediaFiles(backend);
  await sweepAfter(interval);
  return filesBefore.length - (await listMediaFiles(backend)).length;
}

test('removes an unattached upload after 7 days', async () => {
  await uploadImage(rider);
  expect(await countSweptFiles('6 days')).toBe(0);
  expect(await countSweptFiles('2 days')).toBe(3);
});

test('keeps an attached image', async () => {
  await createBike(rider, { imageIds: [(await uploadImage(rider)).id] });
  expect(await countSweptFiles('1 year')).toBe(0);
});

test('removes the files of an upload that never committed, after its timeout', async () => {
  await writeImageFiles(parts, await encodeImage(await createJpeg()));
  expect(await countSweptFiles('1 minute')).toBe(0);
  expect(await countSweptFiles('5 minutes')).toBe(3);
});

test('fails an upload whose files were swept before it committed', async () => {
  const { writeFile } = parts.mediaStorage;
  vi.spyOn(parts.mediaStorage, 'writeFile').mockImplementationOnce(async (name, content) => {
    await writeFile(name, content);
    await sweepAfter('6 minutes');
  });
  await expect(uploadImage(rider)).rejects.toThrow('returned 503');
});

test('retries a file removal that failed', async () => {
  const bike = await createBike(rider, { imageIds: [(await uploadImage(rider)).id] });
  const removeFile = vi.spyOn(parts.mediaStorage, 'removeFile').mockRejectedValue(new Error('EIO'));
  await rider.api.deleteBike({ params: bike });
  removeFile.mockRestore();
  expect(await countSweptFiles('0 minutes')).toBe(3);
});

test('removes expired sign-in codes', async () => {
  await rider.api.requestSignInCode({ body: { email: rider.email } });
  await sweepAfter('11 minutes');
  expect((await dumpTables(backend)).sign_in_codes).toEqual([]);
});
