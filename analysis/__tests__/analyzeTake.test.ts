import { analyzeSamples } from '@/analysis/__tests__/analyzeSamples';
import { analyzeTake } from '@/analysis/analyzeTake';
import { synthesizeSpeech } from '@/dev/testing/synthesis';

const samples = synthesizeSpeech(2);

describe('analyzeTake', () => {
  it.each([null, '', ' … '])('leaves word measures null for transcript %j', async (text) => {
    expect(await analyzeSamples(samples, text)).toMatchObject({
      transcript: null,
      words: [],
      paceSeries: [],
      metrics: { wpm: null, fillerCount: null },
    });
  });

  it('waits for a transcript that is still being recognised', async () => {
    const transcript = new Promise<{ text: string; words: null }>((resolve) => {
      setTimeout(() => resolve({ text: 'late words', words: null }), 10);
    });
    const analysis = await analyzeTake({ samples, transcript, language: 'en' });
    expect(analysis.transcript).toBe('late words');
  });

  it('rejects when recognition rejects', async () => {
    const transcript = Promise.reject(new Error('recognition failed'));
    await expect(analyzeTake({ samples, transcript, language: 'en' })).rejects.toThrow(
      'recognition failed',
    );
  });

  it('counts Hinglish fillers for a Hinglish take', async () => {
    const transcript = { text: 'Matlab, hum late the.', words: null };
    const { metrics } = await analyzeTake({ samples, transcript, language: 'hinglish' });
    expect(metrics.fillers).toEqual({ matlab: 1 });
  });

  it('does not modify the samples', async () => {
    const copy = samples.slice();
    await analyzeSamples(copy);
    expect(Buffer.from(copy.buffer).equals(Buffer.from(samples.buffer))).toBe(true);
  });
});
