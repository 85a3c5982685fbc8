import { execFileSync } from 'node:child_process';
import { bundleServer } from '../../../scripts/lib/bundle.ts';

/** What the server needs built even when it runs from source: its photo worker and gazetteer. */
export default async function setUp() {
  await bundleServer('server/dist');
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build.ts', 'gazetteer'], {
    stdio: 'inherit',
  });
}
