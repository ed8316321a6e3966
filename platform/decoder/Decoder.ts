export const DECODED_SAMPLE_RATE = 16_000;

export interface Decoder {
  /** Decodes a local audio file to mono samples at 16 kHz. Rejects for an empty or corrupt file. */
  decodeAudio(uri: string): Promise<Float32Array>;
}
