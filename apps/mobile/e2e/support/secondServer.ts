import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { DATABASE_URL, PREVIEW_PORT } from './environment';

const PORT = PREVIEW_PORT + 1;
const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');

interface SecondServer {
  url: string;
  /** Resolves once the process has exited, and its port is free. */
  stop: () => Promise<unknown>;
}

/** Starts a second dev server process: on the tests' database, or on an empty one of its own. */
export async function startSecondServer(database: 'shared' | 'empty'): Promise<SecondServer> {
  const databaseUrl = new URL(DATABASE_URL);
  const args = ['--no-demo-data'];
  if (database === 'empty') {
    databaseUrl.pathname += '_empty';
    args.push('--reset');
  }
  const targetDirectory = path.resolve(
    SERVER_DIRECTORY,
    String(process.env.CARGO_TARGET_DIR ?? 'target'),
  );
  const child = spawn(path.join(targetDirectory, 'debug/examples/dev-server'), args, {
    env: { ...process.env, PORT: String(PORT), DATABASE_URL: databaseUrl.href },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => String(text).includes('ready') && resolve(undefined));
    child.once('error', reject);
    child.once('exit', (code) => reject(new Error(`The second server exited with code ${code}`)));
  });
  return {
    url: `http://127.0.0.1:${PORT}`,
    stop: () => {
      child.kill();
      return once(child, 'exit');
    },
  };
}
