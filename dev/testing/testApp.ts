import type { Account } from '@/practice/account';
import { createSession, type Session } from '@/practice/session';
import type { SaveTakeInput, TakeSummary } from '@/practice/types';

import { getAccount, saveTestTake } from './accountHelpers';
import { createTestServices, type TestServices } from './createTestServices';

/** Enough for a chain of in-memory requests, whose bodies are read across event-loop turns. */
const FLUSH_TURN_COUNT = 10;

/** Resolves once all background work that needs no timer has finished. */
export async function flushWork(): Promise<void> {
  for (let turn = 0; turn < FLUSH_TURN_COUNT; turn += 1) {
    await new Promise((resolve) => setImmediate(resolve));
  }
}

/** The app without its screens. Each action waits for the background work that it starts. */
export class TestApp {
  session: Session;

  constructor(readonly services: TestServices = createTestServices()) {
    this.session = createSession(services);
  }

  static async signIn(services?: TestServices): Promise<TestApp> {
    const app = new TestApp(services);
    await app.session.restore();
    await app.signIn();
    return app;
  }

  /** A subscriber with cloud mode on and a balance of 150. */
  static async signInWithCloudMode(services = createTestServices()): Promise<TestApp> {
    services.server.getUser().updateWallet({ tier: 'pro_monthly', hasPurchased: true });
    const app = await TestApp.signIn(services);
    await app.account.settings.setReflectionMode('cloud');
    return app;
  }

  get account(): Account {
    return getAccount(this.session);
  }

  get server(): TestServices['server'] {
    return this.services.server;
  }

  get takes(): TakeSummary[] {
    return this.account.takes.store.getState().takes;
  }

  get balance(): number {
    return this.account.wallet.store.getState().balance;
  }

  async signIn(testLogin = this.services.settings.getState().testLogin): Promise<void> {
    this.services.settings.setState({ testLogin });
    await this.session.signIn();
    await flushWork();
  }

  /** Starts a new session on the same stored data. */
  async relaunch(services: TestServices = this.services): Promise<void> {
    this.session.dispose();
    this.session = createSession(services);
    await this.session.restore();
    await flushWork();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.services.settings.setState({ isOnline });
    await flushWork();
  }

  async saveTake(overrides?: Partial<SaveTakeInput>): Promise<string> {
    const takeId = await saveTestTake(this.services, this.account, overrides);
    await flushWork();
    return takeId;
  }

  async shareTake(takeId: string): Promise<void> {
    await this.account.sharing.shareTake(takeId);
    await flushWork();
  }

  /** The keys and paths of all stored rows and files that include `text`. */
  findStoredPaths(text: string): string[] {
    const { files, keyValueStore, secureStore } = this.services;
    const stores = [
      keyValueStore.items,
      secureStore.items,
      files.persistentFiles,
      files.temporaryFiles,
    ];
    return stores.flatMap((store) => [...store.keys()]).filter((path) => path.includes(text));
  }
}
