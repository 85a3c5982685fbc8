import semver from 'semver';
import { expect, test } from 'vitest';
import lock from '../../package-lock.json' with { type: 'json' };
import manifest from '../../package.json' with { type: 'json' };

// npm leaves out an optional package that is for another processor, such as sharp's for 32-bit Windows.
const isInstalled = ({ optional, cpu }) =>
  !optional || !cpu || cpu.includes('x64') || cpu.includes('arm64');

test('every locked package runs on every Node.js version that `engines` admits', () => {
  const narrower = Object.entries(lock.packages)
    .filter(([, locked]) => isInstalled(locked))
    .filter(([, { engines }]) => !semver.subset(manifest.engines.node, engines?.node ?? '*'))
    .map(([path, { engines }]) => `${path} needs ${engines.node}`);
  expect(narrower).toEqual([]);
});
