import { randomBytes } from 'node:crypto';
import { newSecret } from './topups.ts';

/** All that live mode needs beside a database. */
export const liveEnv = ({ provider, smtp }) => ({
  ...provider.env,
  SMTP_URL: smtp.url,
  MAIL_FROM: 'Market <market@example.com>',
  PUBLIC_URL: 'https://market.example.com',
  WEBHOOK_SECRET: newSecret(),
  ENCRYPTION_KEY: randomBytes(32).toString('base64'),
  TRUSTED_PROXIES: 'none',
});
