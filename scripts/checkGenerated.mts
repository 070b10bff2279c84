import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { exitWithMessage, requireServerPackages } from './prerequisites.mts';

const OPENAPI_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/types/api.generated.ts';

function runServerModule(moduleName: string, ...moduleArguments: string[]): void {
  const poetryArguments = ['-C', 'server', 'run', 'python', '-m', moduleName, ...moduleArguments];
  execFileSync('poetry', poetryArguments, { stdio: 'inherit' });
}

function requireSameContent(committedPath: string, expectedPath: string): void {
  if (readFileSync(committedPath).equals(readFileSync(expectedPath))) return;
  exitWithMessage(`${committedPath} is stale: run \`npm run generate:api\`.`);
}

requireServerPackages();

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'lightstack-generated-'));
process.on('exit', () => rmSync(outputDirectory, { recursive: true }));

const expectedOpenApiPath = path.join(outputDirectory, 'openapi.json');
runServerModule('dev.write_openapi', expectedOpenApiPath);
requireSameContent(OPENAPI_PATH, expectedOpenApiPath);

const expectedTypesPath = path.join(outputDirectory, 'api.generated.ts');
execFileSync('node_modules/.bin/openapi-typescript', [OPENAPI_PATH, '-o', expectedTypesPath]);
requireSameContent(TYPES_PATH, expectedTypesPath);

// This test migrates an empty database and compares the result with the models.
runServerModule('pytest', '-q', 'tests/test_migrations.py');
