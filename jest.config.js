/** Packages that publish ES modules, Flow or JSX and therefore need Babel. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'nativewind',
  'exifreader',
  'fast-check',
  'pure-rand',
];

const sharedOptions = {
  roots: ['<rootDir>/tests'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** `*.test.ts` files import no React Native code, so they run once, on plain Node. */
const logicProject = {
  ...sharedOptions,
  displayName: 'logic',
  testMatch: ['**/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/dev/jest/setupLogic.js'],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.tsx$'] : [],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      '<rootDir>/dev/jest/setupGestures.js',
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/dev/jest/setupLogic.js', '<rootDir>/dev/jest/setupNative.js'],
    moduleNameMapper: {
      // Metro loads the same directory; the CommonJS build enumerates all of react-native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '\\.css$': '<rootDir>/dev/jest/emptyStylesheet.js',
    },
  };
}

module.exports = {
  globalSetup: '<rootDir>/dev/jest/compileStyles.js',
  // The first test of a file also pays for Babel's transform of React Native's lazy modules.
  testTimeout: 60_000,
  // A worker without open handles still needs over 500 ms, the default, to free its 1.5 GB.
  workerGracefulExitTimeout: 5_000,
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
};
