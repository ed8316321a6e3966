/** Short words take longer than their syllables suggest. */
const BASE_WEIGHT = 0.5;

/** A rough count from the spelling: vowel groups and digits, or the length in other scripts. */
function countSyllables(word: string): number {
  const withoutSilentEnding = word.replace(
    /([aeiouy][^aeiouy]*[^aeiouylcgstd])e[sd]?$|([aeiouy][lcgstd])e$/,
    '$1$2',
  );
  return withoutSilentEnding.match(/[aeiouy]+|\d/g)?.length ?? Math.ceil(word.length / 3);
}

/** How long the lower-case `word` takes to say, in syllables. */
export function estimateWordWeight(word: string): number {
  return BASE_WEIGHT + countSyllables(word);
}
