import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiClient } from '@/api/client';
import { type ApiError, hasErrorCode } from '@/api/errors';
import { postSession } from '@/api/services/authService';
import { deleteRemoteAccount } from '@/api/services/profileService';
import type { ApiSession } from '@/api/types';
import type { Services } from '@/platform/Services';
import { isFreshInstall, migrateStorage } from '@/storage/migrations';
import type { SessionRecord } from '@/storage/schemas';
import { readSessionRecord, writeSessionRecord } from '@/storage/sessionRecord';
import { deleteUserStorage } from '@/storage/userStorage';
import { reportFailure } from '@/sync/reportFailure';

import type { Account } from './account';
import { type AccountHandle, openAccount } from './openAccount';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut' }
  | { status: 'error' }
  /** An expired session keeps everything that works offline. */
  | { status: 'signedIn'; account: Account; isExpired: boolean };

export interface Session {
  store: StoreApi<SessionState>;
  /** Call at launch, and to retry after `error`. Never waits for the network or rejects. */
  restore(): Promise<void>;
  /** Does nothing when the user cancels. Also renews an expired session. */
  signIn(): Promise<void>;
  signOut(): Promise<void>;
  /** Needs a connection. */
  deleteAccount(): Promise<void>;
  /** Stops all background work; `restore` starts it again. */
  dispose(): void;
}

interface ActiveSession {
  record: SessionRecord;
  handle: AccountHandle;
}

/** Any other 401 leaves it unknown whether the account exists. */
const isAccountDeleted = (error: unknown): boolean => hasErrorCode(error, 'account_deleted');

export function createSession(services: Services): Session {
  return new SessionGate(services);
}

/** Transitions run one at a time, so at most one account is open. */
class SessionGate implements Session {
  readonly store = createStore<SessionState>(() => ({ status: 'loading' }));
  private readonly mutex = new Mutex();
  private active: ActiveSession | null = null;

  constructor(private readonly services: Services) {}

  restore = (): Promise<void> =>
    this.mutex.runExclusive(async () => {
      if (this.active) return;
      this.store.setState({ status: 'loading' }, true);
      try {
        await this.runOptionalStep('clearFiles', () => this.services.files.clearTemporaryFiles());
        const { secureStore } = this.services;
        // The iOS keychain outlives an uninstall, but the profile arrives only with a sign-in.
        if (await isFreshInstall(this.services)) await writeSessionRecord(secureStore, null);
        await migrateStorage(this.services);
        const record = await readSessionRecord(secureStore);
        if (!record) this.store.setState({ status: 'signedOut' }, true);
        else if (record.deletion === 'confirmed') await this.eraseAccount(record);
        else this.activateSession(await this.openSession(record));
      } catch (error) {
        reportFailure(this.services.errorReporter, 'restoreSession', error);
        this.store.setState({ status: 'error' }, true);
      }
    });

  signIn = async (): Promise<void> => {
    const api = new ApiClient(this.services);
    api.assertOnline();
    const credential = await this.services.identity.signIn();
    if (!credential) return;
    const apiSession = await postSession(api, credential);
    await this.mutex.runExclusive(() => this.startSession(apiSession));
  };

  signOut = (): Promise<void> => this.mutex.runExclusive(() => this.endSession());

  deleteAccount = (): Promise<void> =>
    this.mutex.runExclusive(async () => {
      const session = this.active;
      if (!session) return;
      session.handle.api.assertOnline();
      // If the response is lost, `handleRejection` finishes the deletion.
      await this.updateRecord(session, { deletion: 'requested' });
      await deleteRemoteAccount(session.handle.api).catch((error: unknown) => {
        if (!isAccountDeleted(error)) throw error;
      });
      await this.eraseAccount(session.record);
    });

  dispose = (): void => {
    void this.active?.handle.close();
    void this.mutex.runExclusive(() => this.closeAccount());
  };

  private async startSession(apiSession: ApiSession): Promise<void> {
    const { profile, token } = apiSession;
    const record: SessionRecord = { userId: profile.id, token, deletion: 'none' };
    if (this.active && this.active.record.userId !== profile.id) await this.endSession();

    const session = this.active ?? (await this.openSession(record));
    try {
      await session.handle.applySignIn(apiSession);
      await this.updateRecord(session, record);
    } catch (error) {
      if (session !== this.active) await session.handle.close();
      throw error;
    }
    this.activateSession(session);
  }

  private async openSession(record: SessionRecord): Promise<ActiveSession> {
    const { userId } = record;
    const handle = await openAccount(this.services, userId, {
      getToken: () => (this.active?.record.userId === userId ? this.active.record : record).token,
      onRenewed: (token) => this.handleRenewal(userId, token),
      onRejected: (error) => this.handleRejection(userId, error),
    });
    return { record, handle };
  }

  private activateSession(session: ActiveSession): void {
    this.active = session;
    const { account } = session.handle;
    this.store.setState({ status: 'signedIn', account, isExpired: false }, true);
    session.handle.resumeWork();
  }

  private handleRenewal(userId: string, token: string): void {
    this.queueTransition(userId, (session) => this.updateRecord(session, { token }));
  }

  private handleRejection(userId: string, error: ApiError): void {
    this.queueTransition(userId, async ({ record, handle }) => {
      if (record.deletion !== 'none' && isAccountDeleted(error)) return this.eraseAccount(record);
      this.store.setState({ status: 'signedIn', account: handle.account, isExpired: true }, true);
    });
  }

  /** Skips `transition` when the session has ended by the time that its turn comes. */
  private queueTransition(
    userId: string,
    transition: (session: ActiveSession) => Promise<void>,
  ): void {
    void this.mutex.runExclusive(() =>
      this.runOptionalStep('updateSession', async () => {
        if (this.active?.record.userId === userId) await transition(this.active);
      }),
    );
  }

  private async updateRecord(
    session: ActiveSession,
    changes: Partial<SessionRecord>,
  ): Promise<void> {
    const record = { ...session.record, ...changes };
    await writeSessionRecord(this.services.secureStore, record);
    session.record = record;
  }

  private async eraseAccount(record: SessionRecord): Promise<void> {
    await writeSessionRecord(this.services.secureStore, { ...record, deletion: 'confirmed' });
    await this.closeAccount();
    try {
      await deleteUserStorage(this.services, record.userId);
      await this.endSession();
    } catch (error) {
      // `restore` finishes the deletion.
      this.store.setState({ status: 'error' }, true);
      throw error;
    }
  }

  private async endSession(): Promise<void> {
    const { files, identity, reminder, secureStore } = this.services;
    await writeSessionRecord(secureStore, null);
    await this.closeAccount();
    await this.runOptionalStep('cancelReminder', () => reminder.cancel());
    await this.runOptionalStep('clearFiles', () => files.clearTemporaryFiles());
    await this.runOptionalStep('signOutOfProvider', () => identity.signOut());
    this.store.setState({ status: 'signedOut' }, true);
  }

  private async closeAccount(): Promise<void> {
    await this.active?.handle.close();
    this.active = null;
  }

  private runOptionalStep(operation: string, step: () => Promise<void>): Promise<void> {
    return step().catch((error: unknown) => {
      reportFailure(this.services.errorReporter, operation, error);
    });
  }
}
