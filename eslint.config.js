import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}', 'vitest.config.ts'];
const APP_SOURCE = 'apps/mobile/src';
const FEATURES = ['onboarding', 'my-case', 'community', 'analytics', 'settings', 'moderation'];

/** Forbids each layer from importing the layers listed before it. */
function buildLayerZones(layers) {
  return layers
    .slice(1)
    .map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() }));
}

/** Forbids the directories from importing each other. */
function buildSiblingZones(directories) {
  return directories.map((target) => ({
    target,
    from: directories.filter((other) => other !== target),
  }));
}

const toAppPath = (directory) => `${APP_SOURCE}/${directory}`;

const IMPORT_ZONES = [
  ...buildLayerZones([['test', 'bench'], 'dev', 'apps', 'packages/core']),
  ...buildSiblingZones(['apps/mobile', 'apps/server']),
  ...buildLayerZones(['app', 'features', 'state', 'services', 'platform'].map(toAppPath)),
  { target: toAppPath('ui'), from: ['app', 'features', 'state', 'services'].map(toAppPath) },
  ...buildSiblingZones(FEATURES.map((feature) => toAppPath(`features/${feature}`))),
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results', 'apps/mobile/{android,ios}']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.cjs', '**/metro.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'apps/mobile/tsconfig.json', 'dev/demo/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  // A stand-in's methods are async only to implement the services' interfaces.
  { files: ['dev/stand-ins/**'], rules: { '@typescript-eslint/require-await': 'off' } },
  {
    files: ['packages/core/**/*.ts', 'apps/mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes may lack Array.prototype.toSorted.' },
      ],
    },
  },
  {
    files: ['packages/core/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['node:*'], message: 'Core does no I/O.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Core has no clock: take today or now as a parameter.',
        },
      ],
    },
  },
  {
    files: [`${APP_SOURCE}/**/*.{ts,tsx}`],
    ignores: [...TEST_FILES, `${APP_SOURCE}/ui/touchable.tsx`],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'The barrel bundles every icon: import lucide-react-native/icons/NAME.',
        },
        {
          name: 'react-native',
          importNames: ['Pressable', 'TouchableOpacity'],
          message: 'Use ui/touchable, which requires a role and a 44-point target.',
        },
      ],
    },
  },
);
