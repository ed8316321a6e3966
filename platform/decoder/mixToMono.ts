interface DecodedAudio {
  length: number;
  numberOfChannels: number;
  getChannelData(channelIndex: number): Float32Array;
}

/** Returns a copy of the samples, averaged over the channels. Throws when there are none. */
export function mixToMono(audio: DecodedAudio): Float32Array {
  if (audio.length === 0) throw new Error('Decoded audio has length=0');
  if (audio.numberOfChannels === 1) return audio.getChannelData(0).slice();

  const samples = new Float32Array(audio.length);
  for (let channelIndex = 0; channelIndex < audio.numberOfChannels; channelIndex++) {
    audio.getChannelData(channelIndex).forEach((sample, index) => {
      samples[index] += sample / audio.numberOfChannels;
    });
  }
  return samples;
}
