require('@testing-library/react-native/dont-cleanup-after-each');
const { cleanup, configure } = require('@testing-library/react-native');
const { readFileSync } = require('node:fs');
const {
  setUpTests,
  configureReanimatedLogger,
  ReanimatedLogLevel,
} = require('react-native-reanimated');

/** NativeWind logs the first on import; the bottom sheet logs the second without native views. */
const LIBRARY_WARNING_PATTERN =
  /^(ImageBackground is deprecated|Couldn't find the scrollable node handle)/;

const { warn } = console;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING_PATTERN.test(message)) warn(message, ...details);
};

setUpTests();
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
configure({ asyncUtilTimeout: 10_000 });

// The automatic cleanup yields to the event loop before it unmounts. A timer that is due then, such
// as FlashList's, updates the finished test's tree outside act().
afterEach(cleanup);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// NativeWind has no public test setup for a whole stylesheet, which is why its version is pinned.
require('react-native-css-interop/dist/runtime/components');
require('react-native-css-interop/dist/runtime/native/styles').injectData(
  JSON.parse(readFileSync('.cache/jest-styles.json', 'utf8')),
);
