import nodemailer from 'nodemailer';

import type { Mailer } from './mailer';

const TIMEOUT_MS = 8000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    dnsTimeout: TIMEOUT_MS,
  });
  return {
    // Inboxes get shared and previews get seen, so nothing here says what the app is for.
    async sendSignInCode(address, code, validMinutes) {
      await transport.sendMail({
        from,
        to: { name: '', address },
        subject: 'Your Companion sign-in code',
        text: [
          `Your code is ${code}`,
          `It works once, for the next ${validMinutes} minutes.`,
          'If you did not ask for it, you can ignore this message.',
        ].join('\n\n'),
      });
    },
  };
}
