import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import type { TestOptions } from '../support/fixtures';

// react-native-web calls the `onLayout` handler that it read one timer earlier. When a resize has
// recycled that FlashList cell meanwhile, the handler throws for its old index and changes nothing.
const STALE_LAYOUT_ERROR = 'index out of bounds, not enough layouts';

export default defineConfig<TestOptions>({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results',
  timeout: 300_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2, toleratedPageErrors: [STALE_LAYOUT_ERROR] },
});
