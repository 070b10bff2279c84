import { concurrently } from 'concurrently';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { exitWithMessage, requireFreePort, requireServerPackages } from './prerequisites.mts';

const API_PORT = 5050;
const SIMULATOR_PORT = 5051;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const POLL_INTERVAL_MS = 500;

function parseOptions() {
  try {
    return parseArgs({ options: { lan: { type: 'boolean' }, 'server-only': { type: 'boolean' } } })
      .values;
  } catch {
    exitWithMessage('Usage: npm run dev -- [--lan] [--server-only]');
  }
}

/** The first interface may belong to a VPN or a container bridge, so Expo's setting overrides it. */
function getLanAddress(): string {
  if (process.env.REACT_NATIVE_PACKAGER_HOSTNAME) return process.env.REACT_NATIVE_PACKAGER_HOSTNAME;
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return lanInterface?.address ?? exitWithMessage('--lan needs a network with an IPv4 address.');
}

async function waitUntilResponding(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) await setTimeout(POLL_INTERVAL_MS);
}

const { lan: isLan, 'server-only': isServerOnly } = parseOptions();
if (existsSync('.env')) process.loadEnvFile();

const publicHost = isLan ? getLanAddress() : 'localhost';
const apiUrl = `http://${publicHost}:${API_PORT}`;

const serverCommand = {
  name: 'server',
  command: [
    'poetry -C server run python -m dev',
    `--host ${isLan ? '0.0.0.0' : '127.0.0.1'} --public-host ${publicHost}`,
    `--api-port ${API_PORT} --simulator-port ${SIMULATOR_PORT} --preview-origin ${PREVIEW_URL}`,
  ].join(' '),
};

const bundlerEnvironment = {
  EXPO_PUBLIC_API_URL: apiUrl,
  REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
};
const bundlerCommands = [
  {
    name: 'metro',
    command: `expo start --port ${METRO_PORT} ${isLan ? '--lan' : '--localhost'}`,
    env: bundlerEnvironment,
  },
  {
    name: 'preview',
    command: `expo start --port ${PREVIEW_PORT} --localhost`,
    cwd: 'dev/preview',
    env: { EXPO_PUBLIC_API_URL: apiUrl },
  },
];

requireServerPackages();
for (const port of [
  API_PORT,
  SIMULATOR_PORT,
  ...(isServerOnly ? [] : [METRO_PORT, PREVIEW_PORT]),
]) {
  await requireFreePort(port);
}

const { result } = concurrently([serverCommand, ...(isServerOnly ? [] : bundlerCommands)], {
  killOthersOn: ['failure', 'success'],
  prefixColors: ['auto'],
});
result.then(
  () => process.exit(0),
  () => process.exit(1),
);

await waitUntilResponding(`${apiUrl}/health`);
if (isServerOnly) {
  console.log(`\nThe API is ready: ${apiUrl}\n`);
} else {
  await waitUntilResponding(PREVIEW_URL);
  console.log(`\nLightstack is ready.
  Browser preview  ${PREVIEW_URL}
  Phone (Metro)    http://${publicHost}:${METRO_PORT}
  API              ${apiUrl}
Press Ctrl-C to stop.\n`);
}
