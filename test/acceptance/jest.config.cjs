const path = require('node:path');

// These packages ship ES modules or Flow, which Jest cannot load untransformed.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@shopify',
  'standard-navigation',
  'jotai',
  'lucide',
  'sonner',
  'victory',
  'd3-',
  'internmap',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = transform['\\.[jt]sx?$'];
  // Jest's CommonJS runtime cannot run import(), which loads the charts and the pickers.
  const scriptTransform = [
    babelJest,
    { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
  ];
  return {
    preset: `jest-expo/${platform}`,
    rootDir: path.resolve(__dirname, '../..'),
    testMatch: ['<rootDir>/test/acceptance/*.test.tsx'],
    testEnvironment: '<rootDir>/test/acceptance/support/environment.cjs',
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/acceptance/support/native-modules.ts'],
    transform: { '\\.[jt]sx?$': scriptTransform, '\\.mjs$': scriptTransform },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 240_000 };
