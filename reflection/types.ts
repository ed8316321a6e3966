import type { Analysis, Language } from '@/analysis/types';

export type PromptKind = 'persuade' | 'argue' | 'teach' | 'pitch' | 'tell';

export type ReflectionSource = 'rule' | 'device' | 'cloud';

/** `concise` follows a "not helpful" check-in: shorter and more concrete. */
export type StyleHint = 'default' | 'concise';

export interface ReflectionPart {
  /** Identifier of the observation behind the text, such as "rushed_opening". */
  kind: string;
  text: string;
  /** Playback position of the evidence; null when it concerns the whole take. */
  momentSec: number | null;
}

export interface Reflection {
  source: ReflectionSource;
  worked: ReflectionPart;
  pattern: ReflectionPart;
  tryNext: ReflectionPart;
  surprise: ReflectionPart;
  /** What changed against the attempt that "Try again" repeated; otherwise null. */
  comparison: string | null;
}

/** The small, JSON-serialisable record of a take that later reflections compare against. */
export interface TakeDigest {
  createdAt: string;
  language: Language;
  reflection: Reflection;
  /** Named measurements; a key is absent when it was not measured. */
  measurements: Record<string, number>;
  fillers: Record<string, number>;
}

export interface ReflectionRequest {
  analysis: Analysis;
  source: 'rule' | 'device';
  prompt: { text: string; kind: PromptKind } | null;
  createdAt: string;
  /** The user's earlier takes, newest first. */
  history: TakeDigest[];
  /** The take that "Try again" repeats. */
  previousAttempt: TakeDigest | null;
  styleHint: StyleHint;
}

export interface RewriteVariant {
  /** One to four words, such as "Tighter" or "Reason first". */
  label: string;
  text: string;
  why: string;
}

export interface Rewrite {
  originalLine: string;
  variants: [RewriteVariant, RewriteVariant, RewriteVariant];
}
