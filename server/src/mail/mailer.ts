import { createTransport } from 'nodemailer';

import type { Config } from '../config';

const SMTP_TIMEOUT_MS = 15_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail: (mail: Mail) => Promise<unknown>;
}

export function createMailer(config: Config): Mailer {
  return createTransport(
    {
      url: config.SMTP_URL,
      // STARTTLS is otherwise optional, which could expose the SMTP password.
      requireTLS: new URL(config.SMTP_URL).password !== '',
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: config.MAIL_FROM },
  );
}
