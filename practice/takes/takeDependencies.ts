import type { TakeRepository } from '@/storage/takeRepository';
import type { AccountContext } from '@/sync/accountContext';
import type { Outbox } from '@/sync/outbox';
import type { ServerWallet } from '@/sync/serverWallet';

import type { AccountSettings, AccountWallet } from '../account';
import type { TakeList } from './takeList';

export interface TakeDependencies extends AccountContext {
  repository: TakeRepository;
  takeList: TakeList;
  outbox: Outbox;
  serverWallet: ServerWallet;
  wallet: AccountWallet;
  settings: AccountSettings;
}
