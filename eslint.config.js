import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const APP_FILES = ['apps/mobile/**', 'dev/app/**', 'dev/phone/**', 'dev/browser/**'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

// ESLint accepts only one instance of a plugin, so the server shares the one in Expo's preset.
const importPlugin = expoConfig.find((config) => config.plugins?.import).plugins.import;

/** Each layer may import only from the layers after it. */
function createLayerZones(layers) {
  return layers.slice(1).map((layer, index) => ({
    target: layer,
    from: layers.slice(0, index + 1),
    message: 'This import points against the layer order in docs/architecture.md.',
  }));
}

const importZones = [
  ...createLayerZones([
    'apps/mobile/app',
    ...['application', 'features', 'infrastructure', 'shared'].map(
      (layer) => `apps/mobile/src/${layer}`,
    ),
  ]),
  ...createLayerZones(
    ['application', 'pipeline', 'features', 'infrastructure'].map(
      (layer) => `apps/server/src/${layer}`,
    ),
  ),
  { target: 'packages', from: 'apps', message: 'A package must not depend on an app.' },
  {
    target: 'apps/mobile',
    from: 'apps/server',
    message: 'Code for both sides belongs in packages/.',
  },
  {
    target: 'apps/server',
    from: 'apps/mobile',
    message: 'Code for both sides belongs in packages/.',
  },
  {
    target: [
      'apps/mobile/src',
      'apps/mobile/app',
      'apps/mobile/index.ts',
      'apps/server/src',
      'packages',
    ],
    from: ['dev', 'e2e', 'bench', 'apps/mobile/test', 'apps/server/test'],
    message: 'Production code must not import development or test code.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', 'test-results/', 'screenshots/']),
  { files: APP_FILES.map((pattern) => `${pattern}/*.{ts,tsx}`), extends: [expoConfig] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      eqeqeq: 'error',
      // The type checker covers these, and they are the slowest rules.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['apps/mobile/src/features/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'react-native', importNames: ['Alert'], message: 'Use shared/feedback.' },
          ],
          patterns: [
            { regex: '^\\.\\./.*-screen$', message: "Navigate to another feature's screen." },
          ],
        },
      ],
    },
  },
  {
    // Metro resolves assets through require(), and Jest's mock factories cannot use imports.
    files: APP_FILES.map((pattern) => `${pattern}/*.{ts,tsx}`),
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
