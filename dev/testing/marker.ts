import { inspect } from 'node:util';

import type { Transcript } from '@/analysis/types';

/** A phrase that privacy tests plant in a take, and then search for. */
export const MARKER = 'zanzibar marmalade';

export const MARKED_TRANSCRIPT: Transcript = {
  text: `I think the ${MARKER} is the best part of my morning. `.repeat(14),
  words: null,
};

/** Includes nested values, maps and error properties, with nothing truncated. */
export function serializeValue(value: unknown): string {
  return inspect(value, { depth: null, maxStringLength: null, maxArrayLength: null });
}
