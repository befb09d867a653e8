import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import tseslint from 'typescript-eslint';

// A layer imports only from those after it.
const LAYERS = [
  'startup',
  'navigation',
  'features',
  'components',
  'context',
  'design',
  'services',
  'data',
  'native',
  'documents',
  'i18n',
  'domain',
];
const FEATURES = readdirSync(new URL('src/features', import.meta.url));
const WITHOUT_REACT = ['services', 'data', 'documents', 'i18n', 'domain'];

const WHOLE_PACKAGES = ['lodash', 'date-fns', 'lucide-react-native', 'zod'].map((name) => ({
  name,
  message: 'This bundles the whole package. Import the part that you need.',
}));

function layerRules(layer, index) {
  const patterns = [];
  if (index > 0) {
    const above = LAYERS.slice(0, index).join('|');
    patterns.push({ regex: `^(\\.\\./)+(${above})(/|$)`, message: 'Imports point down.' });
  }
  if (WITHOUT_REACT.includes(layer)) {
    patterns.push({ regex: '^(react|expo|@react)', message: 'This layer knows no React or Expo.' });
  }
  if (layer === 'services' || layer === 'data') {
    patterns.push({
      regex: '/native/(?!(\\w+/)?types$)',
      message: 'This layer is handed its device.',
    });
  }
  if (['startup', 'navigation', 'features'].includes(layer)) {
    const regex = `^(\\.\\./)+(features/)?(${FEATURES.join('|')})/`;
    patterns.push({ regex, message: 'Reach a feature through its index.' });
  }
  return {
    files: [`src/${layer}/**`],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { paths: WHOLE_PACKAGES, patterns }] },
  };
}

const HERMES = 'Hermes, which runs the app on phones, lacks this.';
const NOT_IN_HERMES = {
  'no-restricted-globals': [
    'error',
    ...['Intl', 'Iterator'].map((name) => ({ name, message: HERMES })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'toWellFormed', 'isWellFormed', 'formatToParts', 'fromAsync', 'toArray'].map(
      (property) => ({ property, message: HERMES }),
    ),
    ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: HERMES })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      // Iterator helpers, as in map.values().filter().
      selector:
        'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
      message: HERMES,
    },
    {
      selector:
        'MemberExpression[property.name=/^(union|intersection|difference|symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom)$/]',
      message: HERMES,
    },
  ],
};

const EXTENSIONS = ['.ts', '.tsx'];

export default defineConfig(
  { ignores: ['dist', 'build', 'android', 'ios', '.expo', 'test-results'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    ignores: ['**/*.test.*'],
    extends: [reactHooks.configs.flat.recommended],
    plugins: { 'import-x': importX },
    languageOptions: { parserOptions: { projectService: true } },
    settings: {
      'import-x/extensions': EXTENSIONS,
      'import-x/parsers': { '@typescript-eslint/parser': EXTENSIONS },
      'import-x/resolver-next': [createNodeResolver({ extensions: EXTENSIONS })],
    },
    rules: {
      ...NOT_IN_HERMES,
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  LAYERS.map(layerRules),
  {
    files: ['*.js', 'plugins/**', 'test/phone/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
