import type { TakeRow } from '@/storage/schemas';
import { TakeRepository } from '@/storage/takeRepository';
import { UserStorage } from '@/storage/userStorage';

import { getAccount, saveTestTake, waitForAnalysis } from './accountHelpers';
import { encodeFakeAudio } from './fakeAudio';
import { flushWork, type TestApp } from './testApp';

/**
 * Records one take, then stores copies of it until the history holds `takeCount`. Every copy has
 * been shared, which gives the largest row. Relaunch `app` afterwards.
 */
export async function seedHistory(app: TestApp, takeCount: number): Promise<void> {
  const { services, session } = app;
  const account = getAccount(session);
  const templateId = await saveTestTake(services, account);
  await waitForAnalysis(account, templateId);
  await flushWork();
  session.dispose();

  const repository = await TakeRepository.open(await UserStorage.open(services, account.userId));
  await repository.loadPages();
  const [template] = repository.getLoadedRows();
  const result = await repository.readResult(templateId);
  const digest = await repository.readDigest(templateId);

  for (let ordinal = 2; ordinal <= takeCount; ordinal += 1) {
    const id = services.cipher.generateUuid();
    const row: TakeRow = { ...template, id, previousTakeId: templateId, publicTakeId: id };
    await repository.createTake(row, encodeFakeAudio('steady', 70));
    await repository.writeResult(id, result, digest);
    await repository.updateTake(id, { isRegistered: true });
  }
}
