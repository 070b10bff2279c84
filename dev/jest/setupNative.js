const { configure } = require('@testing-library/react-native');
const { readFileSync } = require('node:fs');
const {
  setUpTests,
  configureReanimatedLogger,
  ReanimatedLogLevel,
} = require('react-native-reanimated');

setUpTests();
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
configure({ asyncUtilTimeout: 10_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Registering NativeWind's components reads the deprecated ImageBackground, which logs a warning.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
require('react-native-css-interop/dist/runtime/components');
warnSpy.mockRestore();

// NativeWind has no public test setup for a whole stylesheet, which is why its version is pinned.
require('react-native-css-interop/dist/runtime/native/styles').injectData(
  JSON.parse(readFileSync('.cache/jest-styles.json', 'utf8')),
);
