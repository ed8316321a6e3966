import { randomUUID } from 'node:crypto';

import createClient from 'openapi-fetch';

import type { paths } from '@/api/schema';
import type { Share, Wallet } from '@/api/types';

import { API_URL } from './environment';

function requireData<Data>({ data, response }: { data?: Data; response: Response }): Data {
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}`);
  return data as Data;
}

/** A second client of an account, for arranging and inspecting server state. */
export class ApiUser {
  private constructor(private readonly client: ReturnType<typeof createClient<paths>>) {}

  static async signIn(testLogin: string): Promise<ApiUser> {
    const { token } = requireData(
      await createClient<paths>({ baseUrl: API_URL }).POST('/auth/session', {
        body: { provider: 'apple', identityToken: `test-login:${testLogin}` },
      }),
    );
    const headers = { Authorization: `Bearer ${token}` };
    return new ApiUser(createClient<paths>({ baseUrl: API_URL, headers }));
  }

  async getWallet(): Promise<Wallet> {
    return requireData(await this.client.GET('/wallet'));
  }

  async getBalance(): Promise<number> {
    return (await this.getWallet()).balance;
  }

  async debitReflection(): Promise<void> {
    const body = { item: 'device_reflection', refId: randomUUID() } as const;
    requireData(await this.client.POST('/wallet/debits', { body }));
  }

  async spendAllTokens(): Promise<void> {
    while ((await this.getBalance()) > 0) await this.debitReflection();
  }

  async getShares(): Promise<Share[]> {
    return requireData(await this.client.GET('/public-takes')).shares;
  }

  async reportTake(publicTakeId: string): Promise<void> {
    requireData(await this.client.POST('/reports', { body: { publicTakeId, reason: 'spam' } }));
  }
}
