import { z } from 'zod';

const requestSchema = z.object({
  audioPath: z.string().nullish(),
  transcript: z.string().nullish(),
  language: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['en', 'hinglish']))
    .default('en'),
});

export type AnalyzeRequest = z.infer<typeof requestSchema>;

export function parseRequest(value: unknown): AnalyzeRequest {
  const result = requestSchema.safeParse(value);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `${path.join('.') || 'request'}: ${message}`,
  );
  throw new Error(problems.join('; '));
}
