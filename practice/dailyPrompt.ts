import { millisecondsInDay } from 'date-fns/constants';

import { fetchDailyPrompt } from '@/api/services/promptService';
import promptPool from '@/assets/prompts.json';
import { PATHS } from '@/storage/paths';
import { PersistedValue } from '@/storage/persistedValue';
import { dailyPromptCacheSchema, promptSchema } from '@/storage/schemas';
import type { AccountContext } from '@/sync/accountContext';
import { reportFailure } from '@/sync/reportFailure';

import type { AccountPrompts } from './account';
import type { Prompt } from './types';

export type DailyPrompts = Pick<AccountPrompts, 'getDailyPrompt' | 'refreshDailyPrompt'>;

/** Uses the server's index, so that a take recorded offline joins the right feed. */
export function getBundledPrompt(localDate: string): Prompt {
  const dayNumber = Date.parse(`${localDate}T00:00:00Z`) / millisecondsInDay;
  if (Number.isNaN(dayNumber)) throw new RangeError(`localDate=${localDate} is not YYYY-MM-DD`);
  return promptSchema.parse({ ...promptPool.at(dayNumber % promptPool.length), isCustom: false });
}

export async function loadDailyPrompts(context: AccountContext): Promise<DailyPrompts> {
  const schema = dailyPromptCacheSchema.nullable();
  const cache = await PersistedValue.load(context.storage, [PATHS.dailyPrompt], schema, null);

  function getDailyPrompt(localDate: string): Prompt {
    return cache.value?.date === localDate ? cache.value.prompt : getBundledPrompt(localDate);
  }

  async function refreshDailyPrompt(localDate: string): Promise<Prompt> {
    try {
      const dailyPrompt = await fetchDailyPrompt(context.api, localDate);
      const prompt = promptSchema.parse({ ...dailyPrompt, isCustom: false });
      await cache.update(() => ({ date: localDate, prompt }));
    } catch (error) {
      reportFailure(context.services.errorReporter, 'refreshDailyPrompt', error);
    }
    return getDailyPrompt(localDate);
  }

  return { getDailyPrompt, refreshDailyPrompt };
}
