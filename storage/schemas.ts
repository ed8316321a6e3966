import { z } from 'zod';

import type { Analysis } from '@/analysis/types';
import type { Wallet } from '@/api/types';
import type { Reflection, Rewrite, TakeDigest } from '@/reflection/types';

// Changing a schema in this file changes the stored format: add a migration to migrations.ts.

const languageSchema = z.enum(['en', 'hinglish']);
const reflectionModeSchema = z.enum(['device', 'cloud']);
const debitSchema = z.object({ item: z.enum(['device_reflection', 'rewrite']), refId: z.string() });

export const promptSchema = z.object({
  id: z.string(),
  text: z.string(),
  kind: z.enum(['persuade', 'argue', 'teach', 'pitch', 'tell']),
  isCustom: z.boolean(),
});
export type Prompt = z.infer<typeof promptSchema>;

/** Rows are not encrypted, so they hold nothing that the user said or wrote. */
export const takeRowSchema = z.object({
  id: z.string(),
  ordinal: z.int().positive(),
  createdAt: z.iso.datetime(),
  /** `text` is empty for a custom prompt, whose text is in an encrypted file. */
  prompt: promptSchema,
  durationSec: z.number().positive(),
  language: languageSchema,
  previousTakeId: z.string().nullable(),
  /** Identifies the key that encrypted the take's files. */
  keyId: z.string(),

  status: z.enum(['recorded', 'analysing', 'reflected', 'failed']),
  failure: z.enum(['damaged_recording', 'disk_full', 'analysis_error']).nullable(),
  analysisAttemptCount: z.int(),
  /** The mode at save time, so that turning on cloud mode never sends an earlier take. */
  mode: reflectionModeSchema,
  isCloudRequested: z.boolean(),
  helpful: z.boolean().nullable(),
  isRewriteRevealed: z.boolean(),

  reflectionRefId: z.string(),
  rewriteRefId: z.string(),
  /** Written together with what they pay for, then moved to the outbox. */
  unqueuedDebits: z.array(debitSchema),

  uploadState: z.enum(['none', 'queued', 'uploaded', 'error']),
  uploadFailureCount: z.int(),
  nextUploadAtMs: z.number(),
  /** Set before the first upload request, whose response may be lost. */
  isRegistered: z.boolean(),
  shareState: z.enum(['private', 'publishing', 'live', 'hidden', 'removed']),
  /** The id of the latest share; it stays after unsharing. */
  publicTakeId: z.string().nullable(),
});
export type TakeRow = z.infer<typeof takeRowSchema>;
export type TakeFailure = NonNullable<TakeRow['failure']>;

export const takeIndexSchema = z.object({
  lastOrdinal: z.int().nonnegative(),
  /** Takes with an unfinished write, analysis, debit or upload. Launch reads only these. */
  activeTakes: z.array(z.object({ id: z.string(), ordinal: z.int() })),
});

const reflectionNoteSchema = z.enum([
  'insufficient_tokens',
  'no_transcript',
  'not_enough_speech',
  'cloud_offline',
  'cloud_failed',
]);
export type ReflectionNote = z.infer<typeof reflectionNoteSchema>;

/** AES-GCM authenticates encrypted files, so their nested values need no field checks. */
function createTrustedObjectSchema<Value>(): z.ZodType<Value> {
  return z.custom<Value>((value) => typeof value === 'object' && value !== null);
}

export const takeResultSchema = z.object({
  analysis: createTrustedObjectSchema<Analysis>(),
  reflection: createTrustedObjectSchema<Reflection>(),
  rewrite: createTrustedObjectSchema<Rewrite>().nullable(),
  tokenCost: z.number(),
  cloudReflectionId: z.string().nullable(),
  note: reflectionNoteSchema.nullable(),
});
export type TakeResult = z.infer<typeof takeResultSchema>;

export const takeDigestSchema = createTrustedObjectSchema<TakeDigest>();

export const styleHintSchema = z.enum(['default', 'concise']);

export const dailyPromptCacheSchema = z.object({ date: z.string(), prompt: promptSchema });

export const settingsSchema = z.object({
  language: languageSchema,
  reflectionMode: reflectionModeSchema,
  reminderMinuteOfDay: z.int().nullable(),
});

export const walletSchema: z.ZodType<Wallet> = z.object({
  balance: z.number(),
  version: z.number(),
  appliedRefIds: z.array(z.string()),
  tier: z.enum(['free', 'pro_monthly', 'pro_annual', 'lifetime']),
  hasPurchased: z.boolean(),
  planExpiresAt: z.string().nullable(),
  nextGrantDate: z.string(),
  nextGrantAmount: z.number(),
});

export const outboxEntrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('debit'), debit: debitSchema }),
  z.object({ type: z.literal('setLanguage'), language: languageSchema }),
  z.object({ type: z.literal('setDeviceMode') }),
  z.object({ type: z.literal('cancelShare'), takeId: z.string(), keepsRemoteTake: z.boolean() }),
  z.object({ type: z.literal('deleteTake'), takeId: z.string() }),
  z.object({ type: z.literal('deleteHistory'), idempotencyKey: z.string() }),
]);
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export const encryptionKeySchema = z.object({ id: z.string(), secret: z.string() });
export type EncryptionKey = z.infer<typeof encryptionKeySchema>;

export const sessionRecordSchema = z.object({
  userId: z.string(),
  token: z.string(),
  /** Progress of an account deletion, so that an interrupted one can finish. */
  deletion: z.enum(['none', 'requested', 'confirmed']),
});
export type SessionRecord = z.infer<typeof sessionRecordSchema>;
