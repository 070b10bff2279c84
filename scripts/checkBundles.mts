import { globSync, readFileSync, statSync } from 'node:fs';

import { exitWithMessage } from './prerequisites.mts';

const PLATFORMS = ['ios', 'android'];
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BUNDLE_MEGABYTES = 6.4;
const ENTRY_POINT_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(benchmarks|dev|e2e|scripts|tests)\//;

/** Returns the path of every module in the bundle, with a leading slash for the repository root. */
function readSources(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (sources.includes(ENTRY_POINT_SOURCE)) return sources;
  exitWithMessage(
    `${bundlePath}.map does not list ${ENTRY_POINT_SOURCE}: its path format changed.`,
  );
}

function checkBundle(platform: string): void {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`);
  if (!bundlePath) exitWithMessage(`dist/ has no ${platform} bundle: run \`npm run build\`.`);

  const developmentSources = readSources(bundlePath).filter((source) =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  if (developmentSources.length > 0) {
    exitWithMessage(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }

  const megabytes = statSync(bundlePath).size / BYTES_PER_MEGABYTE;
  const summary = `${platform}: ${megabytes.toFixed(2)} MB (limit ${MAX_BUNDLE_MEGABYTES} MB)`;
  if (megabytes > MAX_BUNDLE_MEGABYTES) exitWithMessage(summary);
  console.log(`${summary}, no development code`);
}

PLATFORMS.forEach(checkBundle);
