import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { createTestApi } from '../support/test-api';

let smtpReply: string;
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: (_address, _session, callback) => callback(new Error(smtpReply)),
});
const listener = smtpServer.listen(0, '127.0.0.1');
await once(listener, 'listening');
afterAll(() => smtpServer.close());

const backend = await startSharedBackend({
  SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
  LOG_LEVEL: 'silent',
});

test.each([
  ['5.1.1 No such mailbox', 400],
  ['5.7.1 Relaying denied', 503],
])('the SMTP reply "550 %s" returns %i', async (reply, expectedStatus) => {
  smtpReply = reply;
  const response = await createTestApi(backend.url).sendRequest('requestSignInCode', {
    body: { email: 'mara@bendline.test' },
  });
  expect(response.status).toBe(expectedStatus);
});
