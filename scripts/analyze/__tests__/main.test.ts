import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { join } from 'node:path';

const PROJECT_ROOT = join(__dirname, '../../..');
const AUDIO_PATH = 'dev/samples/pauses.m4a';

function runAnalyze(commandArguments: string[], input = ''): SpawnSyncReturns<string> {
  const nodeArguments = ['--import', 'tsx', 'scripts/analyze/main.ts', ...commandArguments];
  return spawnSync(process.execPath, nodeArguments, { cwd: PROJECT_ROOT, encoding: 'utf8', input });
}

describe('analyze --jsonl', () => {
  const requestLines = [
    JSON.stringify({ audioPath: AUDIO_PATH, transcript: null }),
    'not JSON',
    JSON.stringify({ transcript: 'Basically we left.', language: 'EN' }),
    JSON.stringify({ language: 'french' }),
  ];
  let result: SpawnSyncReturns<string>;
  let responses: unknown[];

  beforeAll(() => {
    result = runAnalyze(['--jsonl'], `\uFEFF${requestLines.join('\r\n')}`);
    responses = result.stdout
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line));
  });

  it('writes one response for each request', () => {
    expect(responses).toHaveLength(requestLines.length);
  });

  it('gives audio without a transcript a rule reflection and no pace', () => {
    expect(responses[0]).toMatchObject({ metrics: { wpm: null }, reflection: { source: 'rule' } });
  });

  it('gives a transcript without audio its fillers and no audio measures', () => {
    expect(responses[2]).toMatchObject({
      metrics: { wpm: null, pauseCount: null, energyDb: null, fillers: { basically: 1 } },
      pauses: null,
      reflection: null,
    });
  });

  it('names the line and the field of an invalid request', () => {
    expect(responses[3]).toEqual({ error: expect.stringMatching(/^line 4: language/) });
  });

  it('exits with 1 after an invalid request', () => {
    expect(result.status).toBe(1);
  });
});

describe('analyze AUDIO_FILE', () => {
  it('prints the metrics and the reflection', () => {
    const { stdout } = runAnalyze([AUDIO_PATH, '--transcript', 'dev/samples/scripts/pauses.txt']);
    expect(stdout).toMatch(/^Pace +\d+ words a minute[^]*^Try next +\w/m);
  });

  it.each([
    ['a missing file', ['absent.m4a'], 'audioPath=absent.m4a does not exist'],
    ['a file that is not audio', ['package.json'], 'cannot decode audioPath=package.json'],
    [
      'a transcript that is not UTF-8',
      [AUDIO_PATH, '--transcript', AUDIO_PATH],
      `cannot read transcript=${AUDIO_PATH} as UTF-8`,
    ],
    ['no arguments', [], 'Usage:'],
  ])('explains %s on stderr', (_name, commandArguments, expectedMessage) => {
    expect(runAnalyze(commandArguments)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});
