// Starts the dev server and the app. With --lan, both also serve phones on the local network.
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

const POLL_INTERVAL_MS = 500;

const { values: options } = parseArgs({
  options: {
    lan: { type: 'boolean' },
    reset: { type: 'boolean' },
    'no-demo-data': { type: 'boolean' },
  },
});
const serverFlags = ['reset', 'no-demo-data']
  .filter((flag) => options[flag])
  .map((flag) => `--${flag}`);
const serverPort = process.env.PORT ?? '8080';
const appPort = process.env.APP_PORT ?? '8081';
const serverUrl = `http://127.0.0.1:${serverPort}`;
const previewUrl = `http://localhost:${appPort}`;

async function waitUntilReachable(url) {
  while (
    !(await fetch(url).then(
      ({ ok }) => ok,
      () => false,
    ))
  ) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}

async function printInstructions() {
  await Promise.all([
    waitUntilReachable(`${serverUrl}/ready`),
    waitUntilReachable(`${previewUrl}/status`),
  ]);
  const logins = await (await fetch(`${serverUrl}/dev/logins`)).json();
  const phoneInstruction = options.lan
    ? `open the development build and enter http://<this computer's address>:${appPort}`
    : 'install a development build (docs/local-development.md), then: npm run dev -- --lan';

  console.log(`
Squadwell is running.

  Preview  ${previewUrl}  (use a phone-sized window)
  API      ${serverUrl}
  Phone    ${phoneInstruction}

Test logins. Any other address creates an account. Sign-in codes appear in this terminal.
${logins.map(({ email, description }) => `  ${email.padEnd(30)}${description}`).join('\n')}
`);
}

const { result } = concurrently(
  [
    {
      name: 'server',
      command: `npm run --silent dev:server -- ${serverFlags.join(' ')}`,
      env: { PORT: serverPort, HOST: options.lan ? '0.0.0.0' : '127.0.0.1' },
    },
    {
      name: 'app',
      cwd: 'apps/mobile',
      command: `setup-skia-web dev/public && expo start dev --port ${appPort} ${options.lan ? '--dev-client' : '--localhost'}`,
      env: {
        EXPO_PUBLIC_DEV_SERVER_PORT: serverPort,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['cyan', 'magenta'] },
);

void printInstructions();
process.exit(
  await result.then(
    () => 0,
    () => 1,
  ),
);
