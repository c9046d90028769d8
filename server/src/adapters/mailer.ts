import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;
// The enhanced status codes for a bad mailbox, domain or address syntax. Other refusals are the operator's.
const BAD_RECIPIENT_REPLY = /^5\d\d[ -]5\.1\.[123] /;

/** The SMTP server refused the recipient permanently, so a retry cannot succeed. */
export class RecipientRejectedError extends Error {}

export interface Mailer {
  sendMail(message: { to: string; subject: string; text: string }): Promise<void>;
}

function throwMailError(error: Error & { response?: string }): never {
  const isRejected = BAD_RECIPIENT_REPLY.test(error.response ?? '');
  throw isRejected ? new RecipientRejectedError('RCPT TO was rejected', { cause: error }) : error;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  // nodemailer ignores options passed beside a URL, and reads them from its query string.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = nodemailer.createTransport(url.href);

  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from }).catch(throwMailError);
    },
  };
}
