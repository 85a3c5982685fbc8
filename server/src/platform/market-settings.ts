/** What the market is called, and where its users find help. */
import { DEFAULT_MARKET_NAME, Email, MarketName, PRIVACY_PATH } from '@vendor-wallet/contract';
import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';

/** A shell takes the quotes off a value, but Docker's `--env-file` passes them on. */
const unquoted = z.string().overwrite(text => text.replace(/^(["'])((?:(?!\1).)*)\1$/s, '$2'));

const PageAddress = z
  .url({
    protocol: z.regexes.httpProtocol,
    error: 'Use a whole web address, starting with https://.',
    abort: true,
  })
  .refine(address => !/\s/.test(address), 'Use one address, with no spaces.')
  .transform(address => new URL(address))
  .refine(url => !url.username && !url.password, 'Use an address with no name or password in it.')
  .transform(url => url.href);

const Sender = z
  .string()
  .transform(text => addressparser(text, { flatten: true })[0] ?? { name: '', address: '' })
  .refine(({ address }) => address, 'Use name@example.com, or Name <name@example.com>.');

export const MarketEnvironment = z.object({
  MARKET_NAME: unquoted.pipe(MarketName).default(DEFAULT_MARKET_NAME),
  MAIL_FROM: unquoted.pipe(Sender).prefault('sandbox@localhost'),
  SUPPORT_EMAIL: unquoted.pipe(Email).optional(),
  PRIVACY_URL: unquoted
    .transform(address => (address === PRIVACY_PATH ? undefined : address))
    .pipe(PageAddress.optional())
    .optional(),
  TERMS_URL: unquoted.pipe(PageAddress).optional(),
});

export const marketSettingsOf = (env: z.output<typeof MarketEnvironment>) => ({
  marketName: env.MARKET_NAME,
  mailFrom: { name: env.MAIL_FROM.name || env.MARKET_NAME, address: env.MAIL_FROM.address },
  supportEmail: env.SUPPORT_EMAIL ?? env.MAIL_FROM.address,
  /** Unset while the server's own page serves. */
  privacyUrl: env.PRIVACY_URL,
  termsUrl: env.TERMS_URL,
});
