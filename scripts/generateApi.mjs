// Writes openapi.json from the server, and the app's API types from it.
// With --check, it writes nothing and fails when either file is stale.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import openapiTypeScript, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

const document = execFileSync('cargo', ['run', '--quiet', '--', 'export-openapi'], {
  cwd: 'apps/server',
  encoding: 'utf8',
  maxBuffer: Infinity,
  stdio: ['ignore', 'pipe', 'inherit'],
});
const types = await openapiTypeScript(JSON.parse(document), { defaultNonNullable: false });

const outputs = {
  'apps/server/openapi.json': document,
  'apps/mobile/src/api/generated/schema.ts': COMMENT_HEADER + astToString(types),
};

for (const [path, content] of Object.entries(outputs)) {
  if (!options.check) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is stale. Run "npm run generate:api".`);
    process.exitCode = 1;
  }
}
