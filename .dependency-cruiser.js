import { fileURLToPath } from 'node:url';

/** A server module may import only the ones before it, and only through their index. */
const MODULES = [
  'ledger',
  'identity',
  'keys',
  'places',
  'notices',
  'live',
  'cases',
  'merchants',
  'reports',
  'bank',
  'fees',
  'topups',
  'orders',
  'payouts',
  'earnings',
  'disputes',
  'recovery',
  'account',
  'privacy',
  'operator',
];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

export default {
  forbidden: [
    forbid('app-never-imports-server', { path: '^app/' }, { path: '^server/' }),
    forbid('app-alias-resolves', { path: '^app/' }, { path: '^@/', couldNotResolve: true }),
    forbid('server-ships-alone', { path: '^server/src/' }, { path: '^(app|scripts|server/test)/' }),
    forbid('contract-stands-alone', { path: '^contract/' }, { path: '^(app|server)/' }),
    forbid(
      'platform-knows-no-module',
      { path: '^server/src/platform/' },
      { path: '^server/src/(modules|cli|demo)/' },
    ),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    ...MODULES.flatMap((name, rank) => {
      const folder = `^server/src/modules/${name}/`;
      const upToHere = `^server/src/modules/(${MODULES.slice(0, rank + 1).join('|')})/`;
      return [
        forbid(
          `${name}-builds-on-earlier-modules`,
          { path: folder },
          { path: '^server/src/(modules|cli|demo)/', pathNot: upToHere },
        ),
        forbid(
          `${name}-only-through-its-index`,
          // The package's `gateway` export would bring the whole server along through an index.
          { path: '^server/', pathNot: [folder, '^server/src/gateway\\.ts$'] },
          { path: folder, pathNot: `${folder}index\\.ts$` },
        ),
      ];
    }),
  ],
  options: {
    tsPreCompilationDeps: true,
    tsConfig: { fileName: fileURLToPath(new URL('app/tsconfig.json', import.meta.url)) },
    exclude: ['node_modules', '\\.test\\.tsx?$'],
  },
};
