// Checks the iOS and Android export for its Hermes bytecode size and for development code.
import { readFileSync, statSync } from 'node:fs';

const EXPORT_DIRECTORY = 'apps/mobile/dist';
const MAX_BYTECODE_MEGABYTES = 8;
const DEVELOPMENT_SOURCE = /^\/apps\/mobile\/(dev|e2e|testSupport)\//;

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

const { fileMetadata } = readJson(`${EXPORT_DIRECTORY}/metadata.json`);

for (const platform of ['ios', 'android']) {
  const bundlePath = `${EXPORT_DIRECTORY}/${fileMetadata[platform].bundle}`;

  const megabytes = statSync(bundlePath).size / 1_000_000;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    reportFailure(`${platform}: the bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB`);
  }

  for (const source of readJson(`${bundlePath}.map`).sources) {
    if (DEVELOPMENT_SOURCE.test(source)) {
      reportFailure(`${platform}: the production bundle contains ${source}`);
    }
  }
}
