import promptPool from '@/assets/prompts.json';
import { installFakeTimers } from '@/dev/testing/fakeTimers';
import { flushWork, TestApp } from '@/dev/testing/testApp';

import { getBundledPrompt } from '../dailyPrompt';

const DATE = '2027-03-04';

let app: TestApp;

beforeEach(async () => {
  installFakeTimers();
  app = await TestApp.signInWithCloudMode();
});

describe('the daily prompt', () => {
  const SERVER_PROMPT = { id: 'p900', text: 'Describe your street.', kind: 'tell' };

  async function cacheServerPrompt(): Promise<void> {
    app.server.interceptRoute('GET /prompts/today', () =>
      Response.json({ ...SERVER_PROMPT, date: DATE }),
    );
    await app.account.prompts.refreshDailyPrompt(DATE);
    await app.setOnline(false);
    await app.relaunch();
  }

  test.each([
    ['1970-01-01', 0],
    ['1970-12-31', 364],
    ['1971-01-01', 0],
    ['2027-01-11', 24],
  ])('of %s is at index %i of the bundled pool', (date, index) => {
    expect(getBundledPrompt(date).id).toBe(promptPool[index].id);
  });

  test('is read from the cache offline', async () => {
    await cacheServerPrompt();

    expect(app.account.prompts.getDailyPrompt(DATE)).toMatchObject(SERVER_PROMPT);
  });

  test('of another date comes from the bundled pool offline', async () => {
    await cacheServerPrompt();

    expect(await app.account.prompts.refreshDailyPrompt('2027-03-05')).toEqual(
      getBundledPrompt('2027-03-05'),
    );
  });
});

describe('a custom prompt', () => {
  const savePrompt = (text: string) => app.account.prompts.saveCustomPrompt(text, 'teach');
  const getTexts = () => app.account.prompts.customStore.getState().prompts.map(({ text }) => text);

  test('is saved offline and survives a relaunch', async () => {
    await app.setOnline(false);
    await savePrompt('अपने काम के बारे में बताइए');

    await app.relaunch();

    expect(getTexts()).toEqual(['अपने काम के बारे में बताइए']);
  });

  test('is trimmed, with single spaces', async () => {
    expect((await savePrompt('  Explain \n your   job. ')).text).toBe('Explain your job.');
  });

  test.each(['  too short  ', 'x'.repeat(201)])('of the wrong length is refused', async (text) => {
    await expect(savePrompt(text)).rejects.toMatchObject({ code: 'invalid_prompt' });
  });

  test('saved again moves to the front', async () => {
    for (const text of ['explain your job.', 'Explain your city.', 'Explain your job.']) {
      await savePrompt(text);
    }

    expect(getTexts()).toEqual(['Explain your job.', 'Explain your city.']);
  });

  test('is refused on the free tier', async () => {
    app.server.getUser().updateWallet({ tier: 'free' });
    await flushWork();

    await expect(savePrompt('Explain your job.')).rejects.toMatchObject({
      code: 'paid_tier_required',
    });
  });

  test('stays on its take after it is deleted', async () => {
    const prompt = await savePrompt('Explain your job.');
    await app.saveTake({ prompt });

    await app.account.prompts.deleteCustomPrompt(prompt.id);
    await app.relaunch();

    expect(getTexts()).toEqual([]);
    expect(app.takes[0].prompt).toEqual(prompt);
  });
});
