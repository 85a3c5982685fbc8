import { sql } from 'kysely';
import { batched } from '../../platform/batched.ts';
import { sha256 } from '../../platform/crypto.ts';
import { preparedFor, tableOf } from '../../platform/database/index.ts';
import type { Bearer } from '../../platform/http/actor.ts';

/** Asks the database every time, so that signing out holds at once in every process. */
export const authenticate = batched<string, Bearer | undefined>(async (ctx, sessionTokens) => {
  const hashes = sessionTokens.map(token => ({ hex: sha256(token).toString('hex') }));
  const { rows } = await sql<Bearer & { ordinality: number }>`
    select ordinality, sign_in_id, expires_at, users.id as user_id, role, display_name,
      (select id from wallets where user_id = users.id) as wallet_id
    from ${tableOf(hashes, 'hex text')} shown
    join session_tokens on hash = decode(hex, 'hex')
    join users on users.id = user_id ${preparedFor(hashes)}`.execute(ctx.db);
  const now = ctx.clock.now();
  return hashes.map((_, index) =>
    rows.find(row => row.ordinality === index + 1 && row.expiresAt > now),
  );
});
