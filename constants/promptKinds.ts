import type { PromptKind } from '@/reflection/types';

import type { IconName } from './icons';

interface PromptKindDisplay {
  label: string;
  icon: IconName;
  summary: string;
  outline: [string, string, string];
}

export const PROMPT_KINDS = [
  'persuade',
  'argue',
  'teach',
  'pitch',
  'tell',
] as const satisfies PromptKind[];

export const PROMPT_KIND_DISPLAY: Record<PromptKind, PromptKindDisplay> = {
  persuade: {
    label: 'Persuade',
    icon: 'megaphone',
    summary: 'Say what you want, give one reason, then ask.',
    outline: ['Say what you want', 'Give one good reason', 'End with the ask'],
  },
  argue: {
    label: 'Argue',
    icon: 'chatbubbles',
    summary: 'Pick a side, back it up, then answer the other side.',
    outline: ['Pick your side', 'Back it with an example', 'Answer the other side'],
  },
  teach: {
    label: 'Teach',
    icon: 'school',
    summary: 'Name the idea, show an example, then sum it up.',
    outline: ['Name the idea', 'Show one everyday example', 'Sum it up in a line'],
  },
  pitch: {
    label: 'Pitch',
    icon: 'rocket',
    summary: 'Open with the problem, offer your answer, then the next step.',
    outline: ['Open with the problem', 'Offer your answer', 'Name the next step'],
  },
  tell: {
    label: 'Story',
    icon: 'book',
    summary: 'Set the scene, tell the turn, then how it ended.',
    outline: ['Set the scene', 'Tell the moment it turned', 'Say how it ended'],
  },
};
