import { existsSync } from 'node:fs';
import { bundleServer } from '../../../scripts/lib/bundle.ts';
import { buildGazetteer } from '../../../scripts/lib/gazetteer.ts';
import { NAMES_FILE } from '../../src/modules/places/gazetteer.ts';

/** What the server needs built even when it runs from source: its photo worker and gazetteer. */
export default async function setUp() {
  await bundleServer('server/dist');
  if (!existsSync(NAMES_FILE)) {
    buildGazetteer();
  }
}
