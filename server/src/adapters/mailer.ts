import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  sendMail(message: { to: string; subject: string; text: string }): Promise<void>;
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
      await transport.sendMail({ ...message, from });
    },
  };
}
