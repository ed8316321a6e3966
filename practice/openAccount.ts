import { ApiClient, type ApiCredentials } from '@/api/client';
import type { ApiSession } from '@/api/types';
import type { Services } from '@/platform/Services';
import { TakeRepository } from '@/storage/takeRepository';
import { UserStorage } from '@/storage/userStorage';
import type { AccountContext } from '@/sync/accountContext';
import { Outbox } from '@/sync/outbox';
import { ServerWallet } from '@/sync/serverWallet';
import { UploadQueue } from '@/sync/uploadQueue';
import { WalletStream } from '@/sync/walletStream';

import type { Account } from './account';
import { createCommunity } from './community';
import { loadCustomPrompts } from './customPrompts';
import { loadDailyPrompts } from './dailyPrompt';
import { FeedAudioCache } from './feedAudioCache';
import { loadHistory } from './history';
import { Purchases } from './purchases';
import { loadSettings } from './settings';
import { Sharing } from './sharing';
import { createTakes } from './takes/createTakes';
import { TakeAnalyzer } from './takes/takeAnalyzer';
import { TakeList } from './takes/takeList';
import { createWallet } from './wallet';

/** An account with the controls that only the session uses. */
export interface AccountHandle {
  account: Account;
  api: ApiClient;
  /** Stores the profile and the wallet of a sign-in response. */
  applySignIn(apiSession: ApiSession): Promise<void>;
  /** Starts, or restarts, all background work. */
  resumeWork(): void;
  /** Stops all background work. Nothing is written after it resolves. */
  close(): Promise<void>;
}

/** Loads the stored state of `userId`, without the network, and connects the account's parts. */
export async function openAccount(
  services: Services,
  userId: string,
  credentials: Omit<ApiCredentials, 'signal'>,
): Promise<AccountHandle> {
  const controller = new AbortController();
  const { signal } = controller;
  const storage = await UserStorage.open(services, userId);
  const api = new ApiClient(services, { ...credentials, signal });
  const context = { userId, services, api, storage, signal };

  function close(): Promise<void> {
    controller.abort();
    return storage.close();
  }

  try {
    return { ...(await connectAccount(context)), api, close };
  } catch (error) {
    await close();
    throw error;
  }
}

async function connectAccount(
  context: AccountContext,
): Promise<Omit<AccountHandle, 'api' | 'close'>> {
  const { api, services, signal, storage, userId } = context;
  const serverWallet = await ServerWallet.load(context);
  const outbox = await Outbox.load(context, serverWallet);
  const wallet = createWallet(context, serverWallet, outbox);
  const [settings, dailyPrompts, customPrompts, repository] = await Promise.all([
    loadSettings(context, serverWallet, outbox),
    loadDailyPrompts(context),
    loadCustomPrompts(context, wallet),
    TakeRepository.open(storage),
  ]);
  const feedAudioCache = new FeedAudioCache(api);
  const history = await loadHistory(context, repository, outbox, () => {
    customPrompts.customStore.setState({ prompts: [] });
    feedAudioCache.clear();
  });

  const isCloudMode = () => settings.store.getState().reflectionMode === 'cloud';
  const uploadQueue = new UploadQueue(context, repository, outbox, isCloudMode);
  const refreshUploads = () => uploadQueue.refresh();
  repository.subscribe(refreshUploads);
  outbox.store.subscribe(refreshUploads);
  settings.store.subscribe(refreshUploads);

  const takeList = new TakeList(context, repository, uploadQueue);
  const dependencies = { ...context, repository, takeList, outbox, serverWallet, wallet, settings };
  const analyzer = new TakeAnalyzer(dependencies);
  const sharing = new Sharing(context, repository, outbox);
  const purchases = new Purchases(context, serverWallet);
  const walletStream = new WalletStream(context, serverWallet);

  let isForeground = true;
  function resumeWork(): void {
    if (isForeground && services.connectivity.isOnline()) walletStream.connect();
    else walletStream.disconnect();
    if (isForeground) purchases.replayUnfinishedPurchases();
    void takeList.refresh();
    void outbox.flush();
    analyzer.requestRun();
    uploadQueue.refresh();
  }

  const unsubscribeFunctions = [
    services.connectivity.subscribe(resumeWork),
    services.lifecycle.subscribe((nextIsForeground) => {
      isForeground = nextIsForeground;
      resumeWork();
    }),
  ];
  unsubscribeFunctions.forEach((unsubscribe) => signal.addEventListener('abort', unsubscribe));

  return {
    account: {
      userId,
      wallet,
      settings,
      prompts: { ...dailyPrompts, ...customPrompts },
      takes: createTakes(dependencies, analyzer, sharing),
      sharing,
      community: createCommunity(context, feedAudioCache, sharing),
      purchases,
      history,
    },
    async applySignIn(apiSession) {
      await settings.applyProfile(apiSession.profile);
      await serverWallet.applyWallet(apiSession.wallet);
    },
    resumeWork,
  };
}
