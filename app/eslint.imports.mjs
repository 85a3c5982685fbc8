/** What the app's files may import. */
const PARENT_FOLDERS = {
  regex: '^\\.\\./(?!\\.\\./package\\.json$)',
  message: 'Import from another folder through `@/`.',
};

const WAYS_TO_THE_SERVER = [
  { regex: '^@tanstack/', allowImportNames: ['useIsRestoring'] },
  { regex: '^axios$' },
  { regex: '^@vendor-wallet/contract$', importNamePattern: '^routes$|Routes$' },
  { regex: '^@/shared/services/api', allowImportNames: ['fieldFaultOf', 'isRefusal', 'messageOf'] },
  { regex: '^@/shared/queries/(client|useKeyedRequest)$' },
].map(pattern => ({
  ...pattern,
  allowTypeImports: true,
  message: 'Screens call hooks, and hooks call the API. Add one in shared/queries.',
}));

const refuse = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default [
  refuse(['app/src/**/*.{ts,tsx}'], [PARENT_FOLDERS]),
  refuse(['app/src/{navigation,view}/**/*.{ts,tsx}'], [PARENT_FOLDERS, ...WAYS_TO_THE_SERVER]),
];
