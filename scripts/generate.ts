/**
 * Generates the OpenAPI file, the API types, and the app's offline copies of the prompts and
 * prices from the server's source. With `--check`, it only reports the files that are stale.
 */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { format, resolveConfig } from 'prettier';

import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';

const OUTPUT_PATHS = [
  'server/openapi.json',
  'assets/prompts.json',
  'assets/prices.json',
  'api/schema.d.ts',
];

/** Writes every output into `directory`, under its base name. */
function writeOutputs(directory: string): void {
  execFileSync(PYTHON_PATH, ['-m', 'saywell.export', '--output-directory', directory], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  execFileSync(
    path.join(ROOT_DIRECTORY, 'node_modules/.bin/openapi-typescript'),
    ['openapi.json', '--output', 'schema.d.ts', '--default-non-nullable=false'],
    { cwd: directory, stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

async function formatOutput(directory: string, filepath: string): Promise<string> {
  const source = fs.readFileSync(path.join(directory, path.basename(filepath)), 'utf8');
  return format(source, { ...(await resolveConfig(filepath)), filepath });
}

async function generateFiles(directory: string, isCheck: boolean): Promise<void> {
  writeOutputs(directory);
  for (const outputPath of OUTPUT_PATHS) {
    const filepath = path.join(ROOT_DIRECTORY, outputPath);
    const expected = await formatOutput(directory, filepath);
    if (fs.existsSync(filepath) && fs.readFileSync(filepath, 'utf8') === expected) {
      continue;
    }
    if (isCheck) {
      console.error(`${outputPath} is stale; run \`npm run generate\`.`);
      process.exitCode = 1;
    } else {
      fs.mkdirSync(path.dirname(filepath), { recursive: true });
      fs.writeFileSync(filepath, expected);
      console.log(`Wrote ${outputPath}`);
    }
  }
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { check: { type: 'boolean', default: false } } });
  if (!fs.existsSync(PYTHON_PATH)) {
    throw new Error(`${PYTHON_PATH} is missing; run \`poetry -C server install\`.`);
  }
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'saywell-generate-'));
  try {
    await generateFiles(directory, values.check);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
