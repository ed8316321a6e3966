import type { Language } from '@/analysis/types';

function getPreferredLocales(language: Language): string[] {
  const deviceLocale = Intl.DateTimeFormat().resolvedOptions().locale;
  // For Hinglish, hi-IN would return the English words in Devanagari too.
  return language === 'hinglish' ? ['en-IN', deviceLocale, 'en-US'] : [deviceLocale, 'en-US'];
}

/** Returns the English locales among `locales`, best for `language` first. */
export function rankLocales(locales: string[], language: Language): string[] {
  const englishLocales = locales.filter((locale) => /^en\b/.test(locale));
  const preferredLocales = getPreferredLocales(language).filter((locale) =>
    englishLocales.includes(locale),
  );
  return [...new Set([...preferredLocales, ...englishLocales])];
}
