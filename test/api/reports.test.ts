import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { createPost } from '../support/test-posts';
import { createRider } from '../support/test-rider';

const OPERATOR_EMAIL = 'operator@bendline.test';
const backend = await startSharedBackend({ OPERATOR_EMAIL });
const author = await createRider(backend);
const reporter = await createRider(backend);

function createReportInput(overrides = {}) {
  return { id: randomUUID(), targetType: 'user', targetId: author.id, reason: 'spam', ...overrides } as const;
}

function listMails(reports: { id: string }[]) {
  return backend.inbox.messages.filter(({ text }) => reports.some(({ id }) => text.includes(id)));
}

test('mails a report to the operator once, however often it is sent', async () => {
  const body = createReportInput({ details: '<b>Sells tyres</b>' });
  await Promise.all([reporter.api.createReport({ body }), reporter.api.createReport({ body })]);
  expect(listMails([body])).toMatchObject([
    { to: OPERATOR_EMAIL, text: expect.stringContaining('<b>Sells tyres</b>') },
  ]);
});

test('mails at most 10 reports an hour from one rider', async () => {
  const frequentReporter = await createRider(backend);
  const reports = Array.from({ length: 12 }, () => createReportInput());
  for (const body of reports) await frequentReporter.api.createReport({ body });
  expect(listMails(reports)).toHaveLength(10);
});

test('returns 404 for a post that the reporter cannot see', async () => {
  const post = await createPost(author, { visibility: 'followers' });
  const body = createReportInput({ targetType: 'post', targetId: post.id });
  await expect(reporter.api.createReport({ body })).rejects.toThrow('returned 404');
});

test('rejects a report about oneself', async () => {
  await expect(author.api.createReport({ body: createReportInput() })).rejects.toThrow('returned 400');
});
