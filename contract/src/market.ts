import { z } from 'zod';
import { line } from './fields.ts';

export const DEFAULT_MARKET_NAME = 'Food Vendor Wallet';

/** The server's own page about what it stores. */
export const PRIVACY_PATH = '/privacy';

export const MarketName = line(1, 60);

/** Who runs this server, and where its users find help. */
export const Market = z.object({
  name: z.string(),
  supportEmail: z.string(),
  privacyUrl: z.string(),
  termsUrl: z.string().nullable(),
});
export type Market = z.output<typeof Market>;

/** An address may hold `?`, `&` or `#`, which a link would take for the end of it. */
export const mailtoOf = (email: string): string =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
