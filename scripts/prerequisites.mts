import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function isSuccessful(command: string, commandArguments: string[]): boolean {
  return spawnSync(command, commandArguments, { stdio: 'ignore' }).status === 0;
}

export function requireServerPackages(): void {
  if (isSuccessful('poetry', ['-C', 'server', 'run', 'python', '-c', 'import flask_smorest']))
    return;
  exitWithMessage(
    isSuccessful('poetry', ['--version'])
      ? "The server's packages are missing: run `poetry -C server install`."
      : 'Poetry 2 is not on PATH: install it, then run `poetry -C server install`.',
  );
}

export async function requireFreePort(port: number): Promise<void> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    exitWithMessage(`Port ${port} is in use: stop the program that listens on it.`);
  }
  await once(server.close(), 'close');
}
