/** Takes a command to the database, and its answer to the terminal. Each gives the exit code. */
import { createInterface } from 'node:readline';
import type { Answer, Request } from '../modules/operator/index.ts';
import { readSettings } from '../platform/settings.ts';
import { EXIT } from './exit-codes.ts';
import { withProgress } from './progress.ts';
import { asJson, asText } from './render.ts';
import { forward } from './socket.ts';

type Invocation = Request & { json?: boolean; yes?: boolean; dryRun?: boolean };

/** The database knows its own mode. Read as a sandbox's, no setting is required. */
const localSettings = () => readSettings('sandbox', process.env);

const send = (request: Request): Promise<Answer> =>
  withProgress(async progress => {
    const settings = localSettings();
    const { databaseUrl, dataDir, originator } = settings;
    const forwarded =
      !databaseUrl && (await forward(dataDir, { ...request, originator }, progress));
    if (forwarded) {
      return forwarded;
    }
    const { operate } = await import('../modules/operator/index.ts');
    const ctx = await (await import('../platform/attach.ts')).attachContext(settings);
    return operate(ctx, request, progress).finally(ctx.close);
  });

function print(answer: Answer, { json }: Invocation): number {
  console.log(json ? asJson(answer) : asText(answer));
  const { clean, outcome } = answer.report;
  if (clean === false) {
    return EXIT.booksOff;
  }
  return outcome === 'incomplete' ? EXIT.failed : EXIT.ok;
}

export const runReport = async (invocation: Invocation): Promise<number> =>
  print(await send(invocation), invocation);

async function confirmed(): Promise<boolean> {
  process.stderr.write('\nGo ahead? [y/N] ');
  const { value = '' } = await createInterface({ input: process.stdin })
    [Symbol.asyncIterator]()
    .next();
  process.stdin.destroy();
  return /^y(es)?$/i.test(value.trim());
}

/** Nothing stays open or locked while the operator thinks. */
export async function runChange(invocation: Invocation): Promise<number> {
  if (invocation.yes || invocation.dryRun) {
    return runReport({ ...invocation, preview: invocation.dryRun });
  }
  const preview = await send({ ...invocation, preview: true });
  if (preview.report.outcome === 'unchanged') {
    return print(preview, invocation);
  }
  console.error(asText(preview));
  if (!(await confirmed())) {
    console.error('Nothing changed. Answer y, or add --yes.');
    return EXIT.notConfirmed;
  }
  return runReport({ ...invocation, agreedTo: String(preview.report.summary) });
}

export async function runRestore(invocation: Invocation): Promise<number> {
  const { restore } = await import('../modules/operator/index.ts');
  await withProgress(progress => {
    progress('Restoring the database');
    return restore(localSettings(), invocation.file);
  });
  return runReport({ ...invocation, command: 'audit' });
}
