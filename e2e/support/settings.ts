import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

/** Chromium refuses to connect to some ports, such as 5060 and 5061. */
const DEFAULT_BASE_PORT = 5070;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

const envFilePath = path.join(REPOSITORY_DIRECTORY, '.env');
const envFileValues = existsSync(envFilePath) ? parseEnv(readFileSync(envFilePath, 'utf8')) : {};

/** `.env` is read by name and never loaded whole, so that tests do not use real service keys. */
function getSetting(name: string): string | undefined {
  return process.env[name] || envFileValues[name] || undefined;
}

const basePort = Number(getSetting('E2E_BASE_PORT') ?? DEFAULT_BASE_PORT);

export const API_PORT = basePort;
export const SIMULATOR_PORT = basePort + 1;
export const PREVIEW_PORT = basePort + 2;

export const API_URL = `http://localhost:${API_PORT}`;
export const SIMULATOR_URL = `http://localhost:${SIMULATOR_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** Returns the URL of the suite's own database on the development PostgreSQL server. */
export function getDatabaseUrl(): string {
  const databaseUrl = new URL(getSetting('DATABASE_URL') ?? 'postgresql://localhost');
  databaseUrl.pathname = `/lightstack_e2e_${basePort}`;
  return databaseUrl.href;
}

export function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  const executablePath = getSetting('CHROMIUM_PATH') ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH.');
  return executablePath;
}
