/** The browser app's files that depend on the market as well as on the build. */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { RELEASE_MARK, WEB_ICONS, WORKER_PATH, type PageFact } from '@vendor-wallet/contract';
import escape from 'escape-html';
import { sha256 } from '../crypto.ts';
import { Refusal } from '../refusal.ts';
import type { Settings } from '../settings.ts';

const NAVY = '#2a2c40';

const readBuilt = ({ webDir }: Settings, path: string) =>
  readFile(join(webDir, path), 'utf8').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new Refusal('not_found', 'The app is not built.') : error;
  });

const releaseOf = (builtPage: string, { mode, marketName }: Settings) =>
  sha256(JSON.stringify([builtPage, mode, marketName])).toString('hex', 0, 12);

const meta = (name: PageFact, content: string) => `<meta name="${name}" content="${content}" />`;

export async function pageOf(settings: Settings): Promise<string> {
  const built = await readBuilt(settings, 'index.html');
  const head = [
    `<title>${escape(settings.marketName)}</title>`,
    meta('market-mode', settings.mode),
    meta('release', releaseOf(built, settings)),
    '<link rel="manifest" href="/manifest.webmanifest" />',
  ];
  // A function, since a `$` in the name would mean something in a replacement string.
  return built.replace(/<title>.*<\/title>/, () => head.join('\n    '));
}

/** A browser takes up a new release when the worker's text changes. */
export async function workerOf(settings: Settings): Promise<string> {
  const release = releaseOf(await readBuilt(settings, 'index.html'), settings);
  return (await readBuilt(settings, WORKER_PATH)).replaceAll(RELEASE_MARK, release);
}

export const manifestOf = async ({ marketName }: Settings): Promise<string> =>
  JSON.stringify({
    id: '/',
    name: marketName,
    start_url: '/',
    display: 'standalone',
    theme_color: NAVY,
    background_color: NAVY,
    icons: WEB_ICONS.map(({ src, sizePx, purpose }) => ({
      src,
      sizes: `${sizePx}x${sizePx}`,
      type: 'image/png',
      purpose,
    })),
  });
