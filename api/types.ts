import type { components, paths } from './schema';

type Schemas = components['schemas'];

type PostBody<Path extends keyof paths> = paths[Path] extends {
  post: { requestBody: { content: { 'application/json': infer Body } } };
}
  ? Body
  : never;

export type ApiSession = Schemas['Session'];
export type Block = Schemas['Block'];
export type CloudReflection = Schemas['CloudReflection'];
export type DailyPrompt = Schemas['DailyPrompt'];
export type FeedItem = Schemas['FeedItem'];
export type FeedPage = Schemas['FeedPage'];
export type LedgerEntry = Schemas['LedgerEntry'];
export type LedgerPage = Schemas['LedgerPage'];
export type Profile = Schemas['Profile'];
export type RemoteTake = Schemas['RemoteTake'];
export type Share = Schemas['Share'];
export type VerifiedPurchase = Schemas['VerifiedPurchase'];
export type Wallet = Schemas['Wallet'];

export type CloudReflectionRequest = PostBody<'/reflections/cloud'>;
export type Debit = PostBody<'/wallet/debits'>;
export type TakeRegistration = PostBody<'/takes'>;
export type ProfileChanges = Partial<Pick<Profile, 'language' | 'reflectionMode'>>;

export type Tier = Wallet['tier'];
export type ReflectionMode = Profile['reflectionMode'];
export type ReportReason = PostBody<'/reports'>['reason'];
export type ReflectionReportReason = PostBody<'/reflections/{reflectionId}/reports'>['reason'];
