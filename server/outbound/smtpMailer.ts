import { createTransport } from 'nodemailer';
import type { Mailer } from '../services';

/** Under the app's 15 s timeout, so that sign-in can say that the mail was not sent. */
const PATIENCE_MS = 10_000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return {
    send: ({ to, subject, text }) =>
      new Promise((resolve, reject) => {
        // The transport's timeouts are for each step; a server that is slow at all of them would pass every one.
        const deadline = setTimeout(() => reject(new Error('The mail server took too long')), PATIENCE_MS);
        transport
          .sendMail({ from, to: { name: '', address: to }, subject, text })
          .finally(() => clearTimeout(deadline))
          .then(() => resolve(), reject);
      }),
  };
}
