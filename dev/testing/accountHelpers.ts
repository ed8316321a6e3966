import type { StoreApi } from 'zustand/vanilla';

import type { Account } from '@/practice/account';
import { getBundledPrompt } from '@/practice/dailyPrompt';
import type { Session } from '@/practice/session';
import type { SaveTakeInput, TakeSummary } from '@/practice/types';

import type { TestServices } from './createTestServices';

export const TEST_PROMPT = getBundledPrompt('2027-01-11');

/** Resolves to the first truthy value that `select` gives for the state of `store`. */
export function waitForState<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value | false | null | undefined,
): Promise<Value> {
  return new Promise((resolve) => {
    const checkState = (state: State) => {
      const value = select(state);
      if (!value) return;
      unsubscribe();
      resolve(value);
    };
    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });
}

export function getAccount(session: Session): Account {
  const state = session.store.getState();
  if (state.status !== 'signedIn') throw new Error(`status=${state.status} is not signedIn`);
  return state.account;
}

/** Saves a 70 s recording of the selected sample. Resolves to the take id, before its analysis. */
export function saveTestTake(
  services: TestServices,
  account: Account,
  overrides: Partial<SaveTakeInput> = {},
): Promise<string> {
  const { durationSec = 70, recordingUri = services.recorder.createRecordingFile(durationSec) } =
    overrides;
  const defaults = { prompt: TEST_PROMPT, previousTakeId: null };
  return account.takes.saveTake({ ...defaults, ...overrides, durationSec, recordingUri });
}

/** Resolves once the take is reflected, failed or unavailable. */
export function waitForAnalysis(account: Account, takeId: string): Promise<TakeSummary> {
  return waitForState(account.takes.store, ({ takes }) =>
    takes.find(
      ({ id, status }) => id === takeId && status !== 'recorded' && status !== 'analysing',
    ),
  );
}
