import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

/** Copies the first `durationSec` seconds of an AAC file into a new MP4, without re-encoding. */
export async function trimAudio(mp4: ArrayBuffer, durationSec: number): Promise<ArrayBuffer> {
  const input = new Input({ source: new BufferSource(mp4), formats: [MP4] });
  const track = await input.getPrimaryAudioTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig) throw new Error('mp4 has no AAC track');

  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  await output.start();
  for await (const packet of new EncodedPacketSink(track).packets()) {
    if (packet.timestamp > durationSec) break;
    await source.add(packet, { decoderConfig });
  }
  await output.finalize();
  return target.buffer ?? new ArrayBuffer(0);
}
