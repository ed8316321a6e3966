import { AudioManager, decodeAudioData } from 'react-native-audio-api';

import { expoFileStore } from '../../files/expoFileStore';
import { createAudioApiDecoder } from '../audioApiDecoder';

jest.mock('react-native-audio-api', () => ({
  AudioManager: { disableSessionManagement: jest.fn() },
  decodeAudioData: jest.fn(),
}));

const decoder = createAudioApiDecoder();

async function decodeChannels(...channels: number[][]): Promise<Float32Array> {
  jest.mocked(decodeAudioData).mockResolvedValue({
    length: channels[0].length,
    numberOfChannels: channels.length,
    getChannelData: (index: number) => Float32Array.from(channels[index]),
  } as never);
  return decoder.decodeAudio(await expoFileStore.writeTemporaryFile('a.m4a', new Uint8Array(1)));
}

test('leaves the audio session to expo-audio', () => {
  expect(AudioManager.disableSessionManagement).toHaveBeenCalled();
});

test('decodes a file URI at 16 kHz', async () => {
  expect(await decodeChannels([0.5, -1])).toEqual(Float32Array.of(0.5, -1));
  expect(decodeAudioData).toHaveBeenLastCalledWith(expect.stringMatching(/^file:/), 16_000);
});

test('averages the channels of a stereo file', async () => {
  expect(await decodeChannels([1, 0], [0, -0.5])).toEqual(Float32Array.of(0.5, -0.25));
});

test('rejects an empty file', async () => {
  const uri = await expoFileStore.writeTemporaryFile('empty.m4a', new Uint8Array());

  await expect(decoder.decodeAudio(uri)).rejects.toThrow('size=0');
});

test('rejects a truncated file that holds no samples', async () => {
  await expect(decodeChannels([])).rejects.toThrow('length=0');
});
