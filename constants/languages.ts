import type { Language } from '@/analysis/types';

export const LANGUAGE_LABELS: Record<Language, string> = { en: 'English', hinglish: 'Hinglish' };
