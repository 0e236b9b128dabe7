import { createTransport } from 'nodemailer';

import type { Mailer } from './Mailer';

/** nodemailer's default timeouts are minutes long, and the user is waiting on the Sign-in screen. */
const SMTP_TIMEOUT_MS = 15_000;

interface SmtpSettings {
  /** `smtps://user:password@host` for TLS, or `smtp://user:password@host:587` for STARTTLS. */
  url: string;
  /** For example `Spoke <hello@example.com>`. */
  from: string;
}

interface SmtpError {
  code?: string;
  responseCode?: number;
}

export function createSmtpMailer({ url, from }: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    // A password is never sent in plain text, even if the server does not offer STARTTLS.
    requireTLS: url.includes('@'),
    connectionTimeout: SMTP_TIMEOUT_MS,
    dnsTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, ...content }) {
      await transport
        // A string would be parsed as a list of recipients.
        .sendMail({ ...content, from, to: { name: '', address: to } })
        .catch(({ code, responseCode }: SmtpError) => {
          // The original error quotes the recipient's address, which must not reach the logs.
          throw new Error(
            `SMTP delivery failed with code ${code} and response code ${responseCode ?? 'none'}`,
          );
        });
    },
  };
}
