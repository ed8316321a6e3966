import { TEST_PROMPT } from '@/dev/testing/accountHelpers';
import { FAKE_AUDIO_HEADER } from '@/dev/testing/fakeAudio';
import { installFakeTimers } from '@/dev/testing/fakeTimers';
import { flushWork, TestApp } from '@/dev/testing/testApp';

let app: TestApp;
let takeId: string;

beforeEach(async () => {
  installFakeTimers();
  app = await TestApp.signIn();
  takeId = await app.saveTake();
});

test('a check-in answer survives a relaunch', async () => {
  await app.account.takes.answerCheckIn(takeId, false);
  await app.relaunch();

  expect((await app.account.takes.getDetail(takeId))?.helpful).toBe(false);
});

describe('audio', () => {
  test('opening gives a playable copy of the recording', async () => {
    const { uri } = await app.account.takes.openAudio(takeId);

    expect(uri).toMatch(/\.m4a$/);
    expect(await app.services.decoder.decodeAudio(uri)).toHaveLength(70 * 16_000);
  });

  test('releasing deletes the copy', async () => {
    await (await app.account.takes.openAudio(takeId)).release();

    expect(app.services.files.temporaryFiles.size).toBe(0);
  });

  test('a copy that a kill left behind is deleted at launch', async () => {
    await app.account.takes.openAudio(takeId);
    await app.relaunch();

    expect(app.services.files.temporaryFiles.size).toBe(0);
  });
});

describe('revealing a rewrite', () => {
  async function updateWallet(balance: number): Promise<void> {
    app.server.getUser().updateWallet({ hasPurchased: true, balance });
    await flushWork();
  }

  test('needs a purchase', async () => {
    await expect(app.account.takes.revealRewrite(takeId)).rejects.toMatchObject({
      code: 'purchase_required',
    });
  });

  test('needs 20 tokens', async () => {
    await updateWallet(19);

    await expect(app.account.takes.revealRewrite(takeId)).rejects.toMatchObject({
      code: 'insufficient_tokens',
    });
  });

  test('charges once for repeated taps', async () => {
    await updateWallet(100);
    const { revealRewrite } = app.account.takes;

    await Promise.all([revealRewrite(takeId), revealRewrite(takeId)]);
    await revealRewrite(takeId);
    await flushWork();

    expect(app.server.getUser().wallet.balance).toBe(80);
  });

  test('works offline', async () => {
    await updateWallet(100);
    await app.setOnline(false);

    await app.account.takes.revealRewrite(takeId);

    expect((await app.account.takes.getDetail(takeId))?.isRewriteRevealed).toBe(true);
    expect(app.balance).toBe(80);
  });

  test('is refused, free of charge, for a take without one', async () => {
    await updateWallet(100);
    app.services.settings.setState({ audioSource: 'silent' });

    await expect(app.account.takes.revealRewrite(await app.saveTake())).rejects.toMatchObject({
      code: 'no_rewrite',
    });
    expect(app.balance).toBe(100);
  });
});

describe('export', () => {
  test('one take is offered as an audio file', async () => {
    await app.account.takes.exportAudio(takeId);

    expect(app.services.shareSheet.sharedFiles).toMatchObject([
      { mimeType: 'audio/mp4', text: expect.stringContaining(FAKE_AUDIO_HEADER) },
    ]);
  });

  test('the text file holds the prompt, the reflection and the transcript', async () => {
    const detail = await app.account.takes.getDetail(takeId);

    await app.account.takes.exportAll();

    const [{ text }] = app.services.shareSheet.sharedFiles;
    expect(text).toContain(TEST_PROMPT.text);
    expect(text).toContain(`What worked\n${detail?.reflection.worked.text}`);
    expect(text).toContain(`Transcript\n${detail?.analysis.transcript}`);
  });

  test('the exported file is deleted when the share sheet fails', async () => {
    jest.spyOn(app.services.shareSheet, 'shareFile').mockRejectedValue(new Error('unavailable'));

    await app.account.takes.exportAll().catch(() => undefined);

    expect(app.services.files.temporaryFiles.size).toBe(0);
  });

  test('an empty history is refused', async () => {
    await app.account.takes.deleteTake(takeId);

    await expect(app.account.takes.exportAll()).rejects.toMatchObject({
      code: 'nothing_to_export',
    });
  });
});
