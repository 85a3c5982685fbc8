import { randomBytes } from 'node:crypto';
import type { Generated } from 'kysely';
import { seal, sha256, unseal } from './crypto.ts';
import type { Db } from './database/index.ts';
import { SetupError } from './refusal.ts';
import type { Mode, Settings } from './settings.ts';

declare module './database/index.ts' {
  interface Tables {
    deployment: {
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

/** The data key is stored sealed under the first secret, so rotating a secret re-seals one row. */
async function openDataKey(db: Db, sealed: Buffer | null, secrets: string[]): Promise<Buffer> {
  const keys = secrets.map(sha256);
  const [dataKey] = keys.flatMap(key => {
    try {
      return [sealed ? unseal(key, sealed) : randomBytes(32)];
    } catch {
      return [];
    }
  });
  if (!dataKey || !keys[0]) {
    throw new SetupError(
      "Neither ENCRYPTION_KEY nor WEBHOOK_SECRET opens this database's data key. To change a secret, start once with the new one followed by the old one.",
    );
  }
  await db
    .updateTable('deployment')
    .set({ sealedDataKey: seal(keys[0], dataKey) })
    .execute();
  return dataKey;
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
    const secrets = [...generated, ...settings.encryptionKeys, ...settings.webhookSecrets];
    return {
      dataKey: await openDataKey(db, stored.sealedDataKey, secrets),
      settings: {
        ...settings,
        // A later Node.js may give a currency other digits; stored amounts keep their meaning.
        currency: { ...currency, minorDigits: stored.minorDigits },
        webhookSecrets: settings.webhookSecrets.length > 0 ? settings.webhookSecrets : generated,
      },
    };
  });
}
