const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');

export const QUOTE_PLACEHOLDER = '{quote}';

export function insertQuote(template: string, quote: string | undefined): string {
  return quote === undefined ? template : template.replace(QUOTE_PLACEHOLDER, () => quote);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Spells out counts up to ten. */
export function formatCount(count: number): string {
  return NUMBER_WORDS[count] ?? String(count);
}

export function formatTimes(count: number): string {
  if (count === 1) return 'once';
  return count === 2 ? 'twice' : `${formatCount(count)} times`;
}

/** Keeps one decimal below ten seconds. */
export function formatSeconds(durationSec: number): string {
  const rounded = Number(durationSec.toFixed(durationSec < 10 ? 1 : 0));
  return rounded === 1 ? '1 second' : `${rounded} seconds`;
}

/** Names the part of a take that `timeSec` falls in. */
export function formatPosition(timeSec: number, durationSec: number): string {
  const fraction = timeSec / durationSec;
  if (fraction < 0.15) return 'near the start';
  if (fraction < 0.4) return 'in the first half';
  if (fraction < 0.6) return 'about halfway through';
  return fraction < 0.85 ? 'in the second half' : 'near the end';
}
