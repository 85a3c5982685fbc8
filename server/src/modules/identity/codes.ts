/**
 * An email has one live sign-in code. Asking again mails the same one, so neither a stranger nor a
 * failed send can void a code that is on its way.
 */
import { CODE_MINUTES } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { later, MINUTE_MS } from '../../platform/clock.ts';
import type { Context, Tx } from '../../platform/context.ts';
import { keyedHash, randomSixDigits, seal, sha256, unseal } from '../../platform/crypto.ts';

/** Whoever asks for a code, or enters one. */
export interface Visitor {
  email: string;
  address: string;
  deviceKey?: string;
}

/** Strangers cannot have one code mailed so often, so they push nobody out. */
const MAX_REMEMBERED = 200;

export const codeExpiry = ({ clock }: Context): Date =>
  later(clock.now(), CODE_MINUTES * MINUTE_MS);

const hashEmail = (ctx: Context, email: string) => keyedHash(ctx.dataKey, 'sign-in-email', email);

const hashesOf = (ctx: Context, email: string, code: string) => ({
  emailHash: hashEmail(ctx, email),
  codeHash: keyedHash(ctx.dataKey, 'sign-in-code', `${code}${email}`),
});

/** The email's live code, which is made now if there is none. */
export async function liveCodeFor(tx: Tx, email: string): Promise<string> {
  const code = randomSixDigits();
  const fresh = {
    ...hashesOf(tx, email, code),
    sealedCode: seal(tx.dataKey, Buffer.from(code)),
    strangerHashes: [],
    sentKeyHashes: [],
    expiresAt: codeExpiry(tx),
  };
  await tx.db
    .insertInto('signInCodes')
    .values(fresh)
    .onConflict(conflict =>
      conflict
        .column('emailHash')
        .doUpdateSet(fresh)
        .where(eb =>
          eb('signInCodes.expiresAt', '<=', tx.clock.now()).or(
            'signInCodes.sealedCode',
            'is',
            null,
          ),
        ),
    )
    .execute();
  const { sealedCode } = await tx.db
    .selectFrom('signInCodes')
    .select(eb => eb.ref('sealedCode').$notNull().as('sealedCode'))
    .where('emailHash', '=', fresh.emailHash)
    .executeTakeFirstOrThrow();
  return unseal(tx.dataKey, sealedCode).toString();
}

const hashVisitor = ({ dataKey }: Context, { address, deviceKey }: Visitor) =>
  keyedHash(dataKey, 'visitor', `${address} ${deviceKey}`);

type AskerList = 'strangerHashes' | 'sentKeyHashes';

const withNewest = (list: AskerList, hash: Buffer) =>
  sql<Buffer[]>`(array_prepend(${hash}, ${sql.ref(list)}))[:${sql.lit(MAX_REMEMBERED)}]`;

/** The mail promised its full ten minutes. */
export async function markCodeSent(
  tx: Tx,
  visitor: Visitor,
  { code, key, isStranger }: { code: string; key?: string; isStranger: boolean },
) {
  await tx.db
    .updateTable('signInCodes')
    .set({
      expiresAt: codeExpiry(tx),
      strangerHashes: isStranger
        ? withNewest('strangerHashes', hashVisitor(tx, visitor))
        : undefined,
      sentKeyHashes: key ? withNewest('sentKeyHashes', sha256(key)) : undefined,
    })
    .where(eb => eb.and(hashesOf(tx, visitor.email, code)))
    .execute();
}

async function liveCodeLists(ctx: Context, email: string, list: AskerList, hash: Buffer) {
  const code = await ctx.db
    .selectFrom('signInCodes')
    .select('expiresAt')
    .where('emailHash', '=', hashEmail(ctx, email))
    .where(eb => eb(eb.val(hash), '=', eb.fn.any(list)))
    .where('expiresAt', '>', ctx.clock.now())
    .executeTakeFirst();
  return Boolean(code);
}

/** Whether the live code has been mailed by a request with this idempotency key. */
export const wasCodeSent = (ctx: Context, email: string, key: string): Promise<boolean> =>
  liveCodeLists(ctx, email, 'sentKeyHashes', sha256(key));

/** Whether this is a stranger who has had the live code mailed. */
export const askedForCode = (ctx: Context, visitor: Visitor): Promise<boolean> =>
  liveCodeLists(ctx, visitor.email, 'strangerHashes', hashVisitor(ctx, visitor));

/** Gives false if that is not the email's live code. */
export async function spendCode(tx: Tx, email: string, code: string): Promise<boolean> {
  const { numDeletedRows } = await tx.db
    .deleteFrom('signInCodes')
    .where(eb => eb.and(hashesOf(tx, email, code)))
    .where('expiresAt', '>', tx.clock.now())
    .executeTakeFirst();
  return numDeletedRows > 0;
}
