const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const PCM_FORMAT = 1;

/** Encodes mono samples in -1..1 as a 16-bit PCM WAV file, followed by `silenceSec` of zeros. */
export function encodeWav(samples: Float32Array, sampleRate: number, silenceSec = 0): Uint8Array {
  const dataByteCount = (samples.length + silenceSec * sampleRate) * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + dataByteCount);
  const header = new DataView(bytes.buffer);
  const encoder = new TextEncoder();

  bytes.set(encoder.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // Size of the format chunk.
  header.setUint16(20, PCM_FORMAT, true);
  header.setUint16(22, 1, true); // Channel count.
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  header.setUint16(32, BYTES_PER_SAMPLE, true);
  header.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(encoder.encode('data'), 36);
  header.setUint32(40, dataByteCount, true);

  // Both phone platforms are little-endian, like WAV.
  const pcm = new Int16Array(bytes.buffer, HEADER_BYTE_COUNT);
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index];
    pcm[index] = (sample > 1 ? 1 : sample < -1 ? -1 : sample) * 0x7fff;
  }
  return bytes;
}
