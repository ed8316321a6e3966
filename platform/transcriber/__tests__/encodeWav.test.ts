import { encodeWav } from '../encodeWav';

test('writes the header of 16-bit mono PCM', () => {
  const header = Buffer.from(encodeWav(new Float32Array(2), 16_000).slice(0, 44));

  expect(header.toString('hex')).toBe(
    '524946462800000057415645' +
      '666d74201000000001000100803e0000007d000002001000' +
      '6461746104000000',
  );
});

test('clips samples outside -1..1', () => {
  const wav = encodeWav(Float32Array.of(0, 0.5, 1.5, -1.5), 16_000);

  expect([...new Int16Array(wav.buffer, 44)]).toEqual([0, 16_383, 32_767, -32_767]);
});

test('appends silence', () => {
  const wav = encodeWav(Float32Array.of(1), 3, 1);

  expect([...new Int16Array(wav.buffer, 44)]).toEqual([32_767, 0, 0, 0]);
});
