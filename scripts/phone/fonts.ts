import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP } from './project.ts';

export function checkFonts(folder: string) {
  const read = (...path: string[]) => readFileSync(join(APP, ...path));
  for (const font of readdirSync(join(APP, folder)).filter(name => name.endsWith('.ttf'))) {
    const androidCopy = read('android/app/src/main/assets/fonts', font);
    assert(androidCopy.equals(read(folder, font)), `Android has a different ${font}`);
    for (const list of ['VendorWallet/Info.plist', 'VendorWallet.xcodeproj/project.pbxproj']) {
      assert(read('ios', list).includes(font), `${list} does not name ${font}`);
    }
  }
}
