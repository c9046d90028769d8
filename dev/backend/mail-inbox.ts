import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  /** The sign-in code in `text`. */
  code: string | undefined;
  receivedAt: string;
}

export interface MailInbox {
  smtpUrl: string;
  /** Newest first. */
  messages: InboxMessage[];
  findLatestCode(email: string): string | undefined;
  stopInbox(): Promise<void>;
}

/** Starts a loopback SMTP server that keeps every message in memory. */
export async function startMailInbox(
  port = 0,
  onMessage?: (message: InboxMessage) => void,
): Promise<MailInbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = envelope.rcptTo.map((recipient) => recipient.address).join(', ');
        const code = /\b\d{6}\b/.exec(text)?.[0];
        const message = { to, subject, text, code, receivedAt: new Date().toISOString() };
        messages.unshift(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  // A sender that disconnects mid-message raises an error event, which would otherwise end the process.
  smtpServer.on('error', () => undefined);

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    findLatestCode: (email) => messages.find((message) => message.to === email)?.code,
    stopInbox: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
