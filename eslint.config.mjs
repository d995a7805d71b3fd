import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { ENGLISH_ONLY } from './dev/lint/english-only.mjs';
import { noImportCircle } from './dev/lint/no-import-circle.mjs';
import { noBareWords, noEarlyWording } from './dev/lint/wording-rules.mjs';

// A server feature may import only those listed before it, so features can form no circle.
const SERVER_LAYERS = [
  'ports',
  'platform',
  'tables',
  'pictures',
  'notifications',
  'accounts',
  'experts',
  'files',
  'pdf',
  'threads',
  'catalogue',
  'front-door',
  'orders',
  'invoices',
  'transfers',
  'spending',
  'documents',
  'register',
  'classes',
  'matters',
  'teams',
  'name-check',
  'requests',
  'paperwork',
  'drafting',
  'chat',
  'consultations',
  'renewals',
  'docket',
  'portfolio',
  'clients',
  'watch',
  'copies',
  'journal',
  'inbox',
  'news',
  'abroad',
  'brands',
  'console',
  'overview',
  'profile',
  'privacy',
  'people',
  'operations',
];

// The same for the app's folders. Services stand level with lib/: they use its client, and its workflows use them.
const APP_LAYERS = ['constants', 'lib', 'hooks', 'components', 'app'];

function oneWay(root, layers, listName) {
  return layers.slice(0, -1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(index + 1).map((later) => `${root}/${later}`),
    message: `A folder imports only those before it in ${listName}.`,
  }));
}

const importZones = [
  { target: './domain', from: ['./server', './mobile'] },
  { target: './server', from: './mobile' },
  { target: './mobile', from: './server' },
  { target: ['./domain', './server', './mobile'], from: ['./dev', './test', './bench'] },
  ...oneWay('./server/src', SERVER_LAYERS, 'SERVER_LAYERS'),
  ...oneWay('./mobile', APP_LAYERS, 'APP_LAYERS'),
  { target: './mobile/services', from: './mobile', except: ['./services', './lib', './node_modules'] },
  { target: './mobile/components/common', from: './mobile/components', except: ['./common', './icons'] },
];

// Node and browsers have these, so no test would notice that a phone's engine does not.
const NOT_IN_HERMES = 'Hermes, the engine on phones, lacks this.';
const globalsNotInHermes = ['crypto', 'Buffer', 'Iterator', 'FinalizationRegistry'];
const propertiesNotInHermes = [
  ...['toSorted', 'toHex', 'toBase64', 'formatToParts'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  { property: 'toArray', allowObjects: ['Children'] },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'PluralRules'] },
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
    plugins: {
      mohar: {
        rules: {
          'no-import-circle': noImportCircle,
          'no-bare-words': noBareWords,
          'no-early-wording': noEarlyWording,
        },
      },
    },
    rules: {
      'mohar/no-import-circle': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{domain,mobile,server/src}/**/*.{ts,tsx}'],
    ignores: [...ENGLISH_ONLY, ...TESTS],
    rules: { 'mohar/no-bare-words': 'error', 'mohar/no-early-wording': 'error' },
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
    files: ['domain/**/*.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name="matches"][arguments.length=2][arguments.1.type!="ObjectExpression"]',
          message: 'Pass { message }, since yup takes a phrase here for its options.',
        },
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
