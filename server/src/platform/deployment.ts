import { randomBytes } from 'node:crypto';
import type { Generated } from 'kysely';
import { seal, sha256, unseal } from './crypto.ts';
import type { Db } from './database/index.ts';
import { SetupError } from './refusal.ts';
import { currencyFor, type Mode, type Settings } from './settings.ts';

declare module './database/index.ts' {
  interface Tables {
    deployment: {
      onlyRow: Generated<true>;
      mode: Mode;
      currency: string;
      minorDigits: number;
      sandboxSecret: string | null;
      sealedDataKey: Buffer | null;
      clockShiftMs: Generated<number>;
      hasDemoData: Generated<boolean>;
    };
  }
}

/** The first one seals. Release 0.1.0 sealed with the webhook secret if it had no other, so that still opens. */
const sealingKeys = (sandboxSecret: string | null, settings: Settings): Buffer[] =>
  [sandboxSecret ?? [], settings.encryptionKeys, settings.webhookSecrets].flat().map(sha256);

const unsealWithAny = (keys: Buffer[], sealed: Buffer): Buffer | undefined =>
  keys.flatMap(key => {
    try {
      return [unseal(key, sealed)];
    } catch {
      return [];
    }
  })[0];

/** Whether a server with these settings could start on a database with this row. */
export const opensWith = (
  settings: Settings,
  stored: { sandboxSecret: string | null; sealedDataKey: Buffer },
): boolean =>
  Boolean(unsealWithAny(sealingKeys(stored.sandboxSecret, settings), stored.sealedDataKey));

/** The data key is stored sealed under the first secret, so rotating a secret re-seals one row. */
async function openDataKey(db: Db, sealed: Buffer | null, keys: Buffer[]): Promise<Buffer> {
  const dataKey = sealed ? unsealWithAny(keys, sealed) : randomBytes(32);
  if (!dataKey || !keys[0]) {
    throw new SetupError(
      'ENCRYPTION_KEY does not open this database. To change it, start once with the new key followed by the old one.',
    );
  }
  await db
    .updateTable('deployment')
    .set({ sealedDataKey: seal(keys[0], dataKey) })
    .execute();
  return dataKey;
}

/** After a restore, so that the server starts without the key that the backup was made under. */
export async function sealWithPresentKey(db: Db, settings: Settings): Promise<void> {
  const stored = await db.selectFrom('deployment').selectAll().executeTakeFirstOrThrow();
  await openDataKey(db, stored.sealedDataKey, sealingKeys(stored.sandboxSecret, settings));
}

/**
 * A database remembers its mode and currency, so that test money never becomes live money and
 * cents never become yen. Gives the settings as completed by what is stored, and the data key.
 */
export function claimDeployment(database: Db, settings: Settings) {
  const { mode, currency } = settings;
  return database.transaction().execute(async db => {
    await db
      .insertInto('deployment')
      .values({
        mode,
        currency: currency.code,
        minorDigits: currency.minorDigits,
        sandboxSecret: mode === 'sandbox' ? `whsec_${randomBytes(32).toString('base64')}` : null,
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const stored = await db
      .selectFrom('deployment')
      .selectAll()
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (stored.mode !== mode || stored.currency !== currency.code) {
      throw new SetupError(
        `This database holds ${stored.mode} money in ${stored.currency}, and cannot be opened in ${mode} mode with the currency ${currency.code}.`,
      );
    }
    const generated = stored.sandboxSecret ? [stored.sandboxSecret] : [];
    const keys = sealingKeys(stored.sandboxSecret, settings);
    return {
      dataKey: await openDataKey(db, stored.sealedDataKey, keys),
      settings: {
        ...settings,
        // Whatever digits the currency is given today, stored amounts keep their meaning.
        currency: { ...currency, minorDigits: stored.minorDigits },
        webhookSecrets: settings.webhookSecrets.length > 0 ? settings.webhookSecrets : generated,
      },
    };
  });
}

/** Adopts what is stored and changes nothing. The data key is empty unless a secret opens it. */
export async function readDeployment(db: Db, settings: Settings) {
  const stored = await db.selectFrom('deployment').selectAll().executeTakeFirstOrThrow();
  const { mode, minorDigits, sealedDataKey: sealed } = stored;
  const keys = sealingKeys(stored.sandboxSecret, settings);
  return {
    dataKey: (sealed && unsealWithAny(keys, sealed)) ?? Buffer.alloc(0),
    settings: { ...settings, mode, currency: { ...currencyFor(stored.currency), minorDigits } },
  };
}

/** Marks a sandbox as having its demo data. Gives false if it had the mark already. */
export async function markDemoData(db: Db): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('deployment')
    .set({ hasDemoData: true })
    .where('hasDemoData', '=', false)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}
