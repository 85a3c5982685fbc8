import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { MODULES, readInApp, run, type Platform } from './project.ts';

const EXPO_AUTOLINKING = 'expo-modules-autolinking/bin/expo-modules-autolinking.js';

export interface LinkConfig {
  dependencies: Record<string, { platforms: Partial<Record<Platform, object | null>> }>;
}

function linkedNames({ dependencies }: LinkConfig, platform: Platform): string[] {
  return Object.keys(dependencies).filter(name => dependencies[name]?.platforms[platform]);
}

/**
 * The native projects link through Expo, so it must find all that React Native's own tool does.
 * Gives the names of the linked libraries.
 */
export function checkAutolinking(platform: Platform, config: LinkConfig): string[] {
  const ask = (command: string, name: string) =>
    JSON.parse(run(EXPO_AUTOLINKING, command, '--json', '--platform', name));
  const { modules } = ask('resolve', platform === 'ios' ? 'apple' : platform);
  const linked = new Set([
    ...linkedNames(ask('react-native-config', platform), platform),
    ...modules.map(({ packageName }: { packageName: string }) => packageName),
  ]);

  const { dependencies } = JSON.parse(readInApp('package.json'));
  const expoModules = Object.keys(dependencies).filter(name =>
    existsSync(join(MODULES, name, 'expo-module.config.json')),
  );
  const missing = [...linkedNames(config, platform), ...expoModules].filter(
    name => !linked.has(name),
  );
  assert.deepEqual(missing, [], `Not linked on ${platform}: ${missing.join(', ')}`);
  console.log(`${platform}: ${linked.size} native libraries link`);
  return [...linked];
}
