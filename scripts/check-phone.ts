/** Checks as much of the phone builds as can be checked without Xcode or the Android SDK. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '..');
const APP = join(ROOT, 'app');
const MODULES = join(ROOT, 'node_modules');
const OUTPUT = join(ROOT, '.cache/phone');
const SERVER_URL = 'https://wallet.example';
const PLATFORMS = ['android', 'ios'] as const;

const REACT_NATIVE = 'react-native/cli.js';
const EXPO_AUTOLINKING = 'expo-modules-autolinking/bin/expo-modules-autolinking.js';
const HERMESC_BY_HOST: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

type Platform = (typeof PLATFORMS)[number];

interface LinkConfig {
  dependencies: Record<string, { platforms: Partial<Record<Platform, object | null>> }>;
}

function run(script: string, ...args: string[]): string {
  return execFileSync(process.execPath, [join(MODULES, script), ...args], {
    cwd: APP,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      EXPO_PUBLIC_SERVER_URL: SERVER_URL,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}

function linkedNames({ dependencies }: LinkConfig, platform: Platform): string[] {
  return Object.keys(dependencies).filter(name => dependencies[name]?.platforms[platform]);
}

/** The native projects link through Expo, so it must find all that React Native's own tool does. */
function checkAutolinking(platform: Platform, config: LinkConfig) {
  const ask = (command: string, name: string) =>
    JSON.parse(run(EXPO_AUTOLINKING, command, '--json', '--platform', name));
  const { modules } = ask('resolve', platform === 'ios' ? 'apple' : platform);
  const linked = new Set([
    ...linkedNames(ask('react-native-config', platform), platform),
    ...modules.map(({ packageName }: { packageName: string }) => packageName),
  ]);

  const { dependencies } = JSON.parse(readFileSync(join(APP, 'package.json'), 'utf8'));
  const expoModules = Object.keys(dependencies).filter(name =>
    existsSync(join(MODULES, name, 'expo-module.config.json')),
  );
  const missing = [...linkedNames(config, platform), ...expoModules].filter(
    name => !linked.has(name),
  );
  assert.deepEqual(missing, [], `Not linked on ${platform}: ${missing.join(', ')}`);
  console.log(`${platform}: ${linked.size} native libraries link`);
}

function checkFonts(folder: string) {
  const read = (...path: string[]) => readFileSync(join(APP, ...path));
  for (const font of readdirSync(join(APP, folder)).filter(name => name.endsWith('.ttf'))) {
    const androidCopy = read('android/app/src/main/assets/fonts', font);
    assert(androidCopy.equals(read(folder, font)), `Android has a different ${font}`);
    for (const list of ['VendorWallet/Info.plist', 'VendorWallet.xcodeproj/project.pbxproj']) {
      assert(read('ios', list).includes(font), `${list} does not name ${font}`);
    }
  }
}

function checkBundle(platform: Platform) {
  const bundle = join(OUTPUT, `${platform}.jsbundle`);
  run(
    REACT_NATIVE,
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // As in a release build, where Hermes' bytecode makes minifying pointless.
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--assets-dest=${join(OUTPUT, platform)}`,
  );
  assert(readFileSync(bundle).includes(SERVER_URL), "The bundle lacks the server's address");

  const host = `${process.platform}-${process.arch}`;
  const hermesc = HERMESC_BY_HOST[host];
  if (!hermesc) {
    console.warn(`${platform}: bundles, but was NOT compiled, as hermesc has no build for ${host}`);
    return;
  }
  const bytecode = join(OUTPUT, `${platform}.hbc`);
  const flags = ['-w', '-O', '-emit-binary', '-out', bytecode, bundle];
  execFileSync(join(MODULES, 'hermes-compiler/hermesc', hermesc), flags, { stdio: 'inherit' });
  const sizeMb = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: bundles, and compiles to ${sizeMb} MB of Hermes bytecode`);
}

rmSync(OUTPUT, { recursive: true, force: true });
mkdirSync(OUTPUT, { recursive: true });

const appConfig: LinkConfig & { assets: string[] } = JSON.parse(run(REACT_NATIVE, 'config'));
appConfig.assets.forEach(checkFonts);
for (const platform of PLATFORMS) {
  checkAutolinking(platform, appConfig);
  checkBundle(platform);
}
