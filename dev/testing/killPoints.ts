import type { TestServices } from './createTestServices';
import { flushWork, type TestApp } from './testApp';

/** A process whose effects on storage, the store and the network stop after a set number. */
class KillableProcess {
  isKilled = false;
  remainingEffectCount = Infinity;
  readonly services: TestServices;

  constructor(services: TestServices) {
    this.services = {
      ...services,
      keyValueStore: this.wrapMethods(services.keyValueStore, /^set|remove/i),
      secureStore: this.wrapMethods(services.secureStore, /^set|remove/i),
      files: this.wrapMethods(services.files, /^(write|delete|clear)/),
      billing: this.wrapMethods(services.billing, /^(purchase|finishPurchase)$/),
      uploader: this.wrapMethods(services.uploader, /^upload/),
      fetch: (...args) => this.runEffect(() => services.fetch(...args)),
    };
  }

  /** The last effect happens, but its caller never hears of it. */
  private async runEffect<Result>(effect: () => Promise<Result>): Promise<Result> {
    if (this.isKilled) return new Promise(() => {});
    this.remainingEffectCount -= 1;
    this.isKilled = this.remainingEffectCount === 0;
    const result = await effect();
    return this.isKilled ? new Promise(() => {}) : result;
  }

  private wrapMethods<Target extends object>(target: Target, namePattern: RegExp): Target {
    const wrappedMethods = Object.entries(target)
      .filter(([name]) => namePattern.test(name))
      .map(([name, method]) => [
        name,
        (...args: unknown[]) => this.runEffect(() => method(...args)),
      ]);
    return { ...target, ...Object.fromEntries(wrappedMethods) };
  }
}

/**
 * Kills `act` after its first write or request, then after its second, and so on. Each run starts
 * from a new `createApp()` and yields the relaunched app.
 */
export async function* relaunchAfterEachKill(
  createApp: () => Promise<TestApp>,
  act: (app: TestApp) => Promise<unknown>,
): AsyncGenerator<TestApp> {
  for (let effectCount = 1; ; effectCount += 1) {
    const app = await createApp();
    const appProcess = new KillableProcess(app.services);
    await app.relaunch(appProcess.services);
    appProcess.remainingEffectCount = effectCount;
    act(app).catch((error: unknown) => {
      if (!appProcess.isKilled) throw error;
    });
    await flushWork();
    if (!appProcess.isKilled) {
      if (effectCount === 1) throw new Error('act had no effect to kill');
      return;
    }
    await app.relaunch();
    yield app;
  }
}
