const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';

// These packages ship ES modules or Flow, so Babel has to transform them.
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@noble',
  '@sentry/react-native',
  '@shopify/flash-list',
  'mediabunny',
  'standard-navigation',
];

// Parts of those packages that are CommonJS already, or that belong to the transformer.
const UNTRANSFORMED_PATHS = [
  '@react-native/babel-preset/',
  'expo-router/build/(?!testing-library)',
  'react-native-(gesture-handler|screens|svg)/lib/commonjs/.*\\.js$',
];

function createProject({ watchPlugins: _watchPlugins, ...preset }) {
  const [transformer, transformerOptions] = preset.transform[SOURCE_FILE_PATTERN];
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: {
      ...preset.transform,
      [SOURCE_FILE_PATTERN]: [
        transformer,
        { ...transformerOptions, configFile: require.resolve('./test/babel.config.js') },
      ],
      '\\.html$': require.resolve('jest-expo/src/preset/assetFileTransformer.js'),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      `/node_modules/(${UNTRANSFORMED_PATHS.join('|')})`,
    ],
  };
}

module.exports = { projects: [getIOSPreset(), getAndroidPreset()].map(createProject) };
