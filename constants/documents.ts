import type { IconName } from './icons';

export interface DocumentSection {
  icon: IconName;
  title: string;
  text: string;
}

interface AppDocument {
  title: string;
  introduction: string;
  sections: DocumentSection[];
}

export const COMMUNITY_RULES_SUMMARY =
  'The community rules: answer the prompt in your own voice, with no abuse, no personal details and no advertising.';

const PRIVACY: AppDocument = {
  title: 'What leaves your phone',
  introduction: 'Your voice stays on your phone, unless you share a take or choose the cloud.',
  sections: [
    {
      icon: 'lock-closed',
      title: 'Stays on your phone',
      text: 'Recordings, transcripts, reflections, rewrites and custom prompts are stored encrypted, with a key that never leaves this phone. Speech is recognised on the phone too.',
    },
    {
      icon: 'person',
      title: 'Always sent',
      text: 'An identifier from Apple or Google, your language and reflection mode, your purchases, and each use of tokens. We keep no name or email address.',
    },
    {
      icon: 'people',
      title: 'When you share a take',
      text: 'Its audio, length, waveform and prompt. Listeners see a random name that changes with every take. We also keep the reports you send and the voices you block.',
    },
    {
      icon: 'cloud',
      title: 'With cloud reflections on',
      text: 'Each new take’s audio, transcript, prompt and measurements, and whether you’d like shorter reflections. A language model on our own servers may read the transcript. We keep the audio and the reflection, but not the transcript. Earlier takes are never sent.',
    },
    {
      icon: 'bug',
      title: 'If the app crashes',
      text: 'A technical report of where the error happened goes to Sentry. It holds none of your audio or words.',
    },
    {
      icon: 'trash',
      title: 'When you delete',
      text: 'Deleting a take or your history removes it from this phone and our servers. Deleting your account leaves only billing records that no longer point to you.',
    },
  ],
};

const TERMS: AppDocument = {
  title: 'Terms',
  introduction: 'By using Saywell you agree to these terms.',
  sections: [
    {
      icon: 'mic',
      title: 'Your takes are yours',
      text: 'You own what you record. When you share a take, you let us store it and play it to other people on Saywell until you unshare or delete it. Takes live on your phone, so we can’t bring them back if it’s lost.',
    },
    {
      icon: 'leaf',
      title: 'Reflections',
      text: 'Reflections are made automatically and can be mistaken. They’re for practice, and are not therapy or professional advice.',
    },
    {
      icon: 'sparkles',
      title: 'Tokens',
      text: 'Tokens pay for reflections and rewrites. They carry over, never expire and have no cash value. Deleting your account ends them.',
    },
    {
      icon: 'card',
      title: 'Plans and refunds',
      text: 'The App Store or Google Play takes payment and handles refunds. A subscription renews until you cancel it there, at least 24 hours before the period ends. A refund takes back the plan, or the pack’s unspent tokens.',
    },
    {
      icon: 'people',
      title: 'The community',
      text: 'Shared takes follow the community rules. There is no tolerance for abuse or objectionable content, and moderators remove it.',
    },
  ],
};

const COMMUNITY_RULES: AppDocument = {
  title: 'Community rules',
  introduction: 'Everyone here is practising. Keep it a place where that feels safe.',
  sections: [
    {
      icon: 'mic',
      title: 'Answer the prompt',
      text: 'Share your own voice and your own words. No advertising, spam or recordings of other people.',
    },
    {
      icon: 'heart',
      title: 'Be kind',
      text: 'Disagree with ideas as much as you like. No hate, harassment, threats or sexual content.',
    },
    {
      icon: 'eye-off',
      title: 'Keep people anonymous',
      text: 'Leave out full names, phone numbers and addresses, yours or anyone else’s.',
    },
    {
      icon: 'flag',
      title: 'Report what breaks the rules',
      text: 'A take reported by three people is hidden until a moderator has listened. You can also block any voice.',
    },
  ],
};

export const DOCUMENTS = { privacy: PRIVACY, terms: TERMS, communityRules: COMMUNITY_RULES };

export type DocumentId = keyof typeof DOCUMENTS;
