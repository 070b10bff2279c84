import { defineConfig } from '@playwright/test';
import path from 'node:path';
import {
  API_PORT,
  API_URL,
  findChromium,
  getDatabaseUrl,
  PREVIEW_PORT,
  PREVIEW_URL,
  REPOSITORY_DIRECTORY,
  SIMULATOR_PORT,
} from './e2e/support/settings';

const UNREACHED_LIMIT = '1000000';

const stateDirectory = path.join(REPOSITORY_DIRECTORY, `.cache/e2e-${API_PORT}`);

const exportCommand = 'npx expo export -p web --max-workers 2';
const serveCommand = `python3 -m http.server ${PREVIEW_PORT} --bind 127.0.0.1 --directory dist 2>/dev/null`;

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  // Tests share the simulators, and inject faults into them.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
      ],
    },
  },
  webServer: [
    {
      name: 'preview',
      command: process.env.E2E_REUSE_EXPORT ? serveCommand : `${exportCommand} && ${serveCommand}`,
      cwd: path.join(REPOSITORY_DIRECTORY, 'dev/preview'),
      url: PREVIEW_URL,
      timeout: 600_000,
    },
    {
      name: 'server',
      command: [
        'poetry -C server run python -m dev --reset',
        `--api-port ${API_PORT} --simulator-port ${SIMULATOR_PORT}`,
        `--preview-origin ${PREVIEW_URL} --state-directory "${stateDirectory}"`,
      ].join(' '),
      cwd: REPOSITORY_DIRECTORY,
      env: {
        DATABASE_URL: getDatabaseUrl(),
        // Without Redis the caches are in memory, so that no run sees an earlier one's.
        REDIS_URL: '',
        FAILURE_CACHE_SECONDS: '0',
        FLICKR_HOURLY_CALL_LIMIT: UNREACHED_LIMIT,
        GUEST_REQUESTS_PER_MINUTE: UNREACHED_LIMIT,
        ACCOUNT_REQUESTS_PER_MINUTE: UNREACHED_LIMIT,
      },
      url: `${API_URL}/health`,
      timeout: 120_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
  ],
});
