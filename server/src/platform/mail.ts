import pLimit from 'p-limit';
import { SECOND_MS } from './clock.ts';
import type { Settings } from './settings.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** Text files. The type follows from the name. */
  attachments?: { filename: string; content: string }[];
}

/** Resolves once the mail server has taken the message. */
export type Mailer = (mail: Mail) => Promise<void>;

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

/** Mail servers commonly refuse one client more than 50 connections. */
const MAX_CONNECTIONS = 40;

const printMail: Mailer = async ({ to, subject, text, attachments = [] }) => {
  const files = attachments.map(({ filename, content }) => `Attached, ${filename}:\n${content}`);
  const body = [text, ...files].join('\n\n');
  process.stdout.write(`\nMail to ${to}: ${subject}\n${body.replace(/^/gm, '  ')}\n`);
};

async function openSmtp(smtpUrl: string, { mailFrom, supportEmail }: Settings): Promise<Mailer> {
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const limit = pLimit(MAX_CONNECTIONS);
  return async mail => {
    await limit(() => transport.sendMail({ from: mailFrom, replyTo: supportEmail, ...mail }));
  };
}

/** Signs every mail in the market's name. A sandbox without an SMTP server prints its mail. */
export async function openMailer(settings: Settings): Promise<Mailer> {
  const { smtpUrl, marketName, supportEmail } = settings;
  const send = smtpUrl ? await openSmtp(smtpUrl, settings) : printMail;
  const signature = `-- \n${marketName}\nFor help, write to ${supportEmail}`;
  return mail => send({ ...mail, text: `${mail.text}\n\n${signature}` });
}
