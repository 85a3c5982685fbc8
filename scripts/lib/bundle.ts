import { build, type BuildOptions } from 'esbuild';
import manifest from '../../package.json' with { type: 'json' };

export const bundleServer = (outdir: string, overrides: BuildOptions = {}) =>
  build({
    entryPoints: {
      cli: 'server/src/cli/main.ts',
      gateway: 'server/src/gateway.ts',
      'photo-worker': 'server/src/modules/merchants/photo-worker.ts',
    },
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    external: Object.keys(manifest.dependencies),
    ...overrides,
  });
