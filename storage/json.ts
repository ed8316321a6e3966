import type { z } from 'zod';

/** Returns undefined for invalid input. Parser errors are dropped because they quote the input. */
export function parseJson<Value>(text: string | null, schema: z.ZodType<Value>): Value | undefined {
  if (text === null) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
