import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import type { TakeDigest } from '@/reflection/types';
import { analyzeRequest } from '@/scripts/analyze/analyzeRequest';
import { formatReport } from '@/scripts/analyze/formatReport';
import { parseRequest } from '@/scripts/analyze/request';

const USAGE = `Usage: npm run analyze -- AUDIO_FILE [--transcript TEXT_FILE] [--language en|hinglish]
       npm run --silent analyze -- --jsonl < requests.jsonl`;

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function readTranscript(transcriptPath: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(transcriptPath));
  } catch (error) {
    throw new Error(
      `cannot read transcript=${transcriptPath} as UTF-8 text: ${getErrorMessage(error)}`,
    );
  }
}

/** Writes one response for each request line. A bad request gets `{"error": …}` and exit code 1. */
async function serveJsonLines(): Promise<void> {
  const history: TakeDigest[] = [];
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber++;
    const json = line.trim();
    if (json === '') continue;
    try {
      console.log(JSON.stringify(await analyzeRequest(parseRequest(JSON.parse(json)), history)));
    } catch (error) {
      const message = `line ${lineNumber}: ${getErrorMessage(error)}`;
      console.log(JSON.stringify({ error: message }));
      console.error(message);
      process.exitCode = 1;
    }
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      transcript: { type: 'string' },
      language: { type: 'string' },
      jsonl: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (values.jsonl) {
    if (positionals.length === 0 && !values.transcript && !values.language) return serveJsonLines();
    throw new Error(
      `--jsonl reads its requests from standard input and takes no other argument\n${USAGE}`,
    );
  }
  if (positionals.length > 1 || (positionals.length === 0 && !values.transcript)) {
    throw new Error(`expected one AUDIO_FILE, received ${positionals.length}\n${USAGE}`);
  }

  const request = parseRequest({
    audioPath: positionals[0],
    transcript: values.transcript && readTranscript(values.transcript),
    language: values.language,
  });
  console.log(formatReport(await analyzeRequest(request, []), request.language));
}

main().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
