import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// A server feature may import only those listed before it, so features can form no circle.
const SERVER_LAYERS = [
  'ports',
  'platform',
  'tables',
  'notifications',
  'accounts',
  'experts',
  'files',
  'pdf',
  'threads',
  'catalogue',
  'orders',
  'invoices',
  'spending',
  'documents',
  'register',
  'classes',
  'matters',
  'name-check',
  'requests',
  'paperwork',
  'chat',
  'consultations',
  'renewals',
  'docket',
  'portfolio',
  'watch',
  'journal',
  'news',
  'console',
  'overview',
  'profile',
  'privacy',
  'operations',
];

const importZones = [
  { target: './domain', from: ['./server', './mobile'] },
  { target: './server', from: './mobile' },
  { target: './mobile', from: './server' },
  { target: ['./domain', './server', './mobile'], from: ['./dev', './test', './bench'] },
  ...SERVER_LAYERS.slice(0, -1).map((layer, index) => ({
    target: `./server/src/${layer}`,
    from: SERVER_LAYERS.slice(index + 1).map((later) => `./server/src/${later}`),
    message: 'A feature imports only those before it in SERVER_LAYERS.',
  })),
];

// Node and browsers have these, so no test would notice that a phone's engine does not.
const NOT_IN_HERMES = 'Hermes, the engine on phones, lacks this.';
const globalsNotInHermes = ['crypto', 'Buffer', 'Iterator', 'FinalizationRegistry'];
const propertiesNotInHermes = [
  ...['toSorted', 'toHex', 'toBase64', 'formatToParts'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  { property: 'toArray', allowObjects: ['Children'] },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', 'server/src/platform/tables.ts']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
    rules: {
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', { max: 400, skipBlankLines: true }],
      'prefer-const': 'error',
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{domain,mobile}/**/*.{ts,tsx}'],
    ignores: ['**/*.web.*', ...TESTS],
    rules: {
      'no-restricted-globals': [
        'error',
        ...globalsNotInHermes.map((name) => ({ name, message: NOT_IN_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        ...propertiesNotInHermes.map((rule) => ({ ...rule, message: NOT_IN_HERMES })),
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: ['mobile/constants/**', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours live in constants/.' },
      ],
    },
  },
]);
