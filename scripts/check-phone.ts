/** Checks as much of the phone builds as can be checked without Xcode or the Android SDK. */
import assert from 'node:assert/strict';
import { checkAutolinking, type LinkConfig } from './phone/autolinking.ts';
import { checkBundle } from './phone/bundle.ts';
import { checkFonts } from './phone/fonts.ts';
import { manifestFaults } from './phone/manifest.ts';
import { plistFaults } from './phone/plist.ts';
import { REACT_NATIVE, run } from './phone/project.ts';

const DECLARATIONS = [
  { platform: 'android', file: 'AndroidManifest.xml', faultsOf: manifestFaults },
  { platform: 'ios', file: 'Info.plist', faultsOf: plistFaults },
] as const;

const appConfig: LinkConfig & { assets: string[] } = JSON.parse(run(REACT_NATIVE, 'config'));
appConfig.assets.forEach(checkFonts);

for (const { platform, file, faultsOf } of DECLARATIONS) {
  const faults = [...faultsOf(checkAutolinking(platform, appConfig))];
  assert(faults.length === 0, `${file}:\n  ${faults.join('\n  ')}`);
  console.log(`${platform}: ${file} has what they need`);
}
DECLARATIONS.forEach(({ platform }) => checkBundle(platform));
