import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { runModerationCommand } from '@bendline/server/services/moderation.service';
import { expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { listMediaFiles } from '../support/stored-data';
import { createComment, createPost } from '../support/test-posts';
import { createNewAccount, createRider } from '../support/test-rider';
import { addRidePhoto, createRide } from '../support/test-rides';

const backend = await startSharedBackend();
const author = await createRider(backend);
const reporter = await createRider(backend);

function runCommand(...args: string[]) {
  return runModerationCommand(backend.parts.database, args);
}

function sendReport(targetType, targetId: string, details?: string) {
  return reporter.api.createReport({
    body: { id: randomUUID(), targetType, targetId, reason: 'spam', details },
  });
}

test('npm run moderate lists a report with the reported text', async () => {
  const comment = await createComment(author, (await createPost(reporter)).id, 'Buy tyres');
  await sendReport('comment', comment.id);
  const { stdout } = await promisify(execFile)('npm', ['run', '-s', 'moderate', '--', 'reports'], {
    env: { ...process.env, ...backend.variables },
  });
  expect(stdout).toContain(`comment ${comment.id}\n  Rider    ${author.handle}\n  Text     'Buy tyres'`);
});

test("reports names the files of a post's photos", async () => {
  const ride = await createRide(author);
  const post = await createPost(author, {
    rideId: ride.id,
    photoIds: [(await addRidePhoto(author, ride.id)).id],
  });
  await sendReport('post', post.id);
  const [, fileName] = /\$MEDIA_DIR\/(.+)/.exec(await runCommand('reports'));
  expect(await listMediaFiles(backend)).toContain(fileName);
});

test('reports escapes terminal control characters', async () => {
  await sendReport('user', author.id, '\u001b[2Jcleared');
  expect(await runCommand('reports')).toContain('\\x1B[2Jcleared');
});

test('resolve closes a report', async () => {
  const { id } = await sendReport('user', author.id);
  await runCommand('resolve', id);
  expect(await runCommand('reports')).not.toContain(id);
});

test('remove-post deletes the post', async () => {
  const post = await createPost(author);
  await runCommand('remove-post', post.id);
  await expect(author.api.getPost({ params: post })).rejects.toThrow('returned 404');
});

test('remove-comment corrects the comment count', async () => {
  const post = await createPost(reporter);
  await runCommand('remove-comment', (await createComment(author, post.id)).id);
  expect((await reporter.api.getPost({ params: post })).commentCount).toBe(0);
});

test('suspend ends sessions and refuses new ones', async () => {
  const rider = await createRider(backend);
  await runCommand('suspend', `@${rider.handle}`);
  await expect(rider.api.getAccount()).rejects.toThrow('returned 401');
  await expect(createNewAccount(backend, rider.email)).rejects.toThrow('suspended');
});

test("restore shows a suspended rider's posts again", async () => {
  const rider = await createRider(backend);
  const post = await createPost(rider);
  await runCommand('suspend', rider.handle);
  await expect(reporter.api.getPost({ params: post })).rejects.toThrow('returned 404');
  await runCommand('restore', rider.handle);
  expect((await reporter.api.getPost({ params: post })).id).toBe(post.id);
});

test.each([
  ['suspend', 'nobody'],
  ['remove-post', 'not-an-id'],
])('%s %s reports an unknown record', async (command, argument) => {
  await expect(runCommand(command, argument)).rejects.toThrow(`${argument} was not found`);
});

test('an unknown command prints the usage', async () => {
  await expect(runCommand('ban', 'someone')).rejects.toThrow('Usage: npm run moderate');
});
