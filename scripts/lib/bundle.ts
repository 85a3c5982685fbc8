import { build, type BuildOptions } from 'esbuild';
import manifest from '../../package.json' with { type: 'json' };

export const LIBRARIES = Object.keys(manifest.dependencies);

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
    // Kysely is hundreds of small files, which would be loaded one by one for every command.
    external: LIBRARIES.filter(name => name !== 'kysely'),
    ...overrides,
  });
