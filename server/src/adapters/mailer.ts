import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

/** The SMTP server refused the recipient permanently, so a retry cannot succeed. */
export class RecipientRejectedError extends Error {}

export interface Mailer {
  sendMail(message: { to: string; subject: string; text: string }): Promise<void>;
}

function throwMailError(error: Error & { command?: string; responseCode?: number }): never {
  const isRejected = error.command === 'RCPT TO' && (error.responseCode ?? 0) >= 500;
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
