import { spawn } from 'node:child_process';
import path from 'node:path';

import { DATABASE_URL, PREVIEW_PORT } from './environment';

const PORT = PREVIEW_PORT + 1;
const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');

/** Starts a second dev server process on the tests' database. Its clock is the real time. */
export async function startSecondServer(): Promise<{ url: string; stop: () => void }> {
  const targetDirectory = path.resolve(
    SERVER_DIRECTORY,
    String(process.env.CARGO_TARGET_DIR ?? 'target'),
  );
  const child = spawn(path.join(targetDirectory, 'debug/examples/dev-server'), ['--no-demo-data'], {
    env: { ...process.env, PORT: String(PORT), DATABASE_URL },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => String(text).includes('ready') && resolve(undefined));
    child.once('error', reject);
    child.once('exit', (code) => reject(new Error(`The second server exited with code ${code}`)));
  });
  return { url: `http://127.0.0.1:${PORT}`, stop: () => void child.kill() };
}
