import { existsSync } from 'node:fs';
import { buildGazetteer } from '../../../scripts/lib/gazetteer.ts';
import { NAMES_FILE } from '../../src/modules/places/gazetteer.ts';

export default function setUp() {
  if (!existsSync(NAMES_FILE)) {
    buildGazetteer();
  }
}
