const { configureGlobal } = require('fast-check');

const DEFAULT_PROPERTY_TEST_SEED = 1;

configureGlobal({ seed: Number(process.env.FAST_CHECK_SEED ?? DEFAULT_PROPERTY_TEST_SEED) });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
