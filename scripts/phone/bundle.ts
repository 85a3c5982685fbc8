import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { MODULES, REACT_NATIVE, ROOT, run, SERVER_URL, type Platform } from './project.ts';

const HERMESC_BY_HOST: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

export function checkBundle(platform: Platform) {
  const output = join(ROOT, '.cache/phone', platform);
  rmSync(output, { recursive: true, force: true });
  mkdirSync(output, { recursive: true });
  const bundle = join(output, 'main.jsbundle');
  run(
    REACT_NATIVE,
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // As in a release build, where Hermes' bytecode makes minifying pointless.
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--assets-dest=${output}`,
  );
  assert(readFileSync(bundle).includes(SERVER_URL), "The bundle lacks the server's address");

  const host = `${process.platform}-${process.arch}`;
  const hermesc = HERMESC_BY_HOST[host];
  if (!hermesc) {
    console.warn(`${platform}: bundles, but was NOT compiled, as hermesc has no build for ${host}`);
    return;
  }
  const bytecode = join(output, 'main.hbc');
  const flags = ['-w', '-O', '-emit-binary', '-out', bytecode, bundle];
  execFileSync(join(MODULES, 'hermes-compiler/hermesc', hermesc), flags, { stdio: 'inherit' });
  const sizeMb = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: bundles, and compiles to ${sizeMb} MB of Hermes bytecode`);
}
