/** What the app's files may import. */
const PARENT_FOLDERS = {
  regex: '^\\.\\./(?!\\.\\./package\\.json$)',
  message: 'Import from another folder through `@/`.',
};

const refuse = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default [refuse(['app/src/**/*.{ts,tsx}'], [PARENT_FOLDERS])];
