import hinglishData from './hinglish.json';
import hinglishAudio from './hinglish.m4a';
import pausesData from './pauses.json';
import pausesAudio from './pauses.m4a';
import rushedData from './rushed.json';
import rushedAudio from './rushed.m4a';
import type { SampleData, SampleName } from './sampleData';
import silentData from './silent.json';
import silentAudio from './silent.m4a';
import steadyData from './steady.json';
import steadyAudio from './steady.m4a';

export interface Sample extends SampleData {
  audioAsset: number;
}

export const SAMPLES: Record<SampleName, Sample> = {
  steady: { ...steadyData, audioAsset: steadyAudio },
  rushed: { ...rushedData, audioAsset: rushedAudio },
  pauses: { ...pausesData, audioAsset: pausesAudio },
  hinglish: { ...hinglishData, audioAsset: hinglishAudio },
  silent: { ...silentData, audioAsset: silentAudio },
};
