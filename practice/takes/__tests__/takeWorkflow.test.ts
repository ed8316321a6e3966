import { saveTestTake, TEST_PROMPT } from '@/dev/testing/accountHelpers';
import { installFakeTimers } from '@/dev/testing/fakeTimers';
import { flushWork, TestApp } from '@/dev/testing/testApp';

import { MAX_ANALYSIS_ATTEMPT_COUNT } from '../takeAnalyzer';

let app: TestApp;

beforeEach(async () => {
  installFakeTimers();
  app = await TestApp.signIn();
});

async function saveAndGetDetail() {
  return app.account.takes.getDetail(await app.saveTake());
}

describe('saving', () => {
  test('a take gets a device reflection for 10 tokens', async () => {
    const detail = await saveAndGetDetail();

    expect(detail).toMatchObject({ reflection: { source: 'device' }, tokenCost: 10, note: null });
    expect(app.balance).toBe(140);
  });

  test('takes are listed newest first with rising ordinals', async () => {
    const firstId = await app.saveTake();
    const secondId = await app.saveTake();

    expect(app.takes).toMatchObject([
      { id: secondId, ordinal: 2, prompt: TEST_PROMPT },
      { id: firstId, ordinal: 1 },
    ]);
  });

  test('a take keeps the language that was set when it was saved', async () => {
    await app.account.settings.setLanguage('hinglish');
    const takeId = await app.saveTake();
    await app.account.settings.setLanguage('en');

    expect((await app.account.takes.getDetail(takeId))?.analysis.language).toBe('hinglish');
  });

  test('a recording under 60 seconds is refused', async () => {
    await expect(app.saveTake({ durationSec: 45 })).rejects.toMatchObject({ code: 'too_short' });
  });

  test('the stored duration is at most 120 seconds', async () => {
    await app.saveTake({ durationSec: 120.8 });

    expect(app.takes[0].durationSec).toBe(120);
  });

  test('saving one recording twice at once stores one take', async () => {
    const recordingUri = app.services.recorder.createRecordingFile(70);

    await Promise.all([app.saveTake({ recordingUri }), app.saveTake({ recordingUri })]);

    expect(app.takes).toHaveLength(1);
  });

  test('no plaintext file remains after the analysis', async () => {
    await app.saveTake();

    expect(app.services.files.temporaryFiles.size).toBe(0);
  });

  test('a repeated attempt is compared with the take that it repeats', async () => {
    app.services.settings.setState({ audioSource: 'rushed' });
    const previousTakeId = await app.saveTake();
    app.services.settings.setState({ audioSource: 'steady' });

    const detail = await app.account.takes.getDetail(await app.saveTake({ previousTakeId }));

    expect(detail?.reflection.comparison).toEqual(expect.any(String));
  });
});

describe('free reflections', () => {
  test('offline with a balance of 0 gives a rule reflection', async () => {
    app.server.getUser().updateWallet({ balance: 0 });
    await flushWork();
    await app.setOnline(false);

    expect(await saveAndGetDetail()).toMatchObject({
      reflection: { source: 'rule' },
      tokenCost: 0,
      note: 'insufficient_tokens',
    });
  });

  test('tokens for one take are not spent on two takes saved together', async () => {
    app.server.getUser().updateWallet({ balance: 15 });
    await flushWork();
    await app.setOnline(false);

    const takeIds = await Promise.all([app.saveTake(), app.saveTake()]);

    const details = await Promise.all(takeIds.map(app.account.takes.getDetail));
    expect(details.map((detail) => detail?.tokenCost)).toEqual([10, 0]);
  });

  test('a take without a transcript costs nothing', async () => {
    app.services.settings.setState({ speechModelStatus: 'unavailable' });

    expect(await saveAndGetDetail()).toMatchObject({ note: 'no_transcript', rewrite: null });
    expect(app.balance).toBe(150);
  });

  test('a failing transcriber still gives a reflection', async () => {
    jest.spyOn(app.services.transcriber, 'transcribe').mockRejectedValue(new Error('busy'));

    expect(await saveAndGetDetail()).toMatchObject({ note: 'no_transcript', tokenCost: 0 });
  });

  test('a silent take costs nothing', async () => {
    app.services.settings.setState({ audioSource: 'silent' });

    expect(await saveAndGetDetail()).toMatchObject({ note: 'not_enough_speech' });
    expect(app.balance).toBe(150);
  });

  test('a silent take is left out of the history that reflections compare with', async () => {
    await app.saveTake();
    app.services.settings.setState({ audioSource: 'silent' });
    await app.saveTake();

    expect(app.account.takes.store.getState().recentDigests).toHaveLength(1);
  });
});

describe('failures', () => {
  test('an empty recording is refused', async () => {
    app.services.settings.setState({ recorderFault: 'emptyFile' });

    await expect(app.saveTake()).rejects.toMatchObject({ code: 'damaged_recording' });
    expect(app.takes).toEqual([]);
  });

  test('a corrupt recording fails with a message and no charge', async () => {
    const recordingUri = await app.services.files.writeTemporaryFile('a.m4a', Uint8Array.of(1, 2));

    await app.saveTake({ recordingUri });

    expect(app.takes[0]).toMatchObject({
      status: 'failed',
      failureMessage: expect.stringContaining('cut short'),
    });
    expect(app.balance).toBe(150);
  });

  test('a truncated recording fails with no charge', async () => {
    await app.saveTake({ recordingUri: app.services.recorder.createRecordingFile(20) });

    expect(app.takes[0].failureMessage).toContain('cut short');
    expect(app.balance).toBe(150);
  });

  test.each([
    [58.5, 'reflected'],
    [58.4, 'failed'],
  ])('a recording that decodes to %d s is %s', async (decodedSec, status) => {
    await app.saveTake({ recordingUri: app.services.recorder.createRecordingFile(decodedSec) });

    expect(app.takes[0].status).toBe(status);
  });

  test('a full disk refuses the take and leaves the others', async () => {
    const takeId = await app.saveTake();
    app.services.settings.setState({ isDiskFull: true });

    await expect(app.saveTake()).rejects.toMatchObject({ code: 'disk_full' });
    expect(app.takes).toMatchObject([{ id: takeId, status: 'reflected' }]);
  });

  test('a row that cannot be written refuses the take and leaves no file', async () => {
    const { files, keyValueStore } = app.services;
    jest.spyOn(keyValueStore, 'setItem').mockImplementation(async (key, value) => {
      if (key.includes('/takes/')) throw new Error('SQLITE_FULL');
      keyValueStore.items.set(key, value);
    });

    await expect(app.saveTake()).rejects.toMatchObject({ code: 'save_failed' });
    expect(files.persistentFiles.size).toBe(0);
  });

  test('a recording refused for a full disk is saved later with the next ordinal', async () => {
    const recordingUri = app.services.recorder.createRecordingFile(70);
    app.services.settings.setState({ isDiskFull: true });
    await app.saveTake({ recordingUri }).catch(() => undefined);
    app.services.settings.setState({ isDiskFull: false });

    await app.saveTake({ recordingUri });

    expect(app.takes).toMatchObject([{ ordinal: 1, status: 'reflected' }]);
  });

  test('a disk that fills during the analysis is shown, also when no row can be written', async () => {
    jest.spyOn(app.services.transcriber, 'transcribe').mockImplementation(async () => {
      app.services.settings.setState({ isDiskFull: true });
      jest.spyOn(app.services.keyValueStore, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
      return null;
    });

    await app.saveTake();

    expect(app.takes[0].failureMessage).toContain('out of space');
  });

  test('retrying a failed analysis reflects and charges once', async () => {
    jest.spyOn(app.services.decoder, 'decodeAudio').mockRejectedValueOnce(new Error('busy'));
    const takeId = await app.saveTake();

    await app.account.takes.retryAnalysis(takeId);
    await flushWork();

    expect(app.takes[0]).toMatchObject({ status: 'reflected', failureMessage: undefined });
    expect(app.balance).toBe(140);
  });

  test('a take that keeps killing the app stops being resumed', async () => {
    jest.spyOn(app.services.decoder, 'decodeAudio').mockReturnValue(new Promise(() => {}));
    await saveTestTake(app.services, app.account);
    await flushWork();

    for (let launch = 0; launch < MAX_ANALYSIS_ATTEMPT_COUNT; launch += 1) await app.relaunch();

    expect(app.takes[0].status).toBe('failed');
  });
});
