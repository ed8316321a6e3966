import { UserFacingError } from '@/api/errors';

import { TOKEN_COSTS } from '../prices';
import { queueDebits } from './debits';
import type { TakeDependencies } from './takeDependencies';
import { getExistingRow } from './takeErrors';

/** One row write reveals the rewrite and records its debit, so neither happens alone. */
export async function revealRewrite(
  { repository, outbox, wallet }: TakeDependencies,
  takeId: string,
): Promise<void> {
  const { isRewriteRevealed, status } = getExistingRow(repository, takeId);
  if (isRewriteRevealed) return;
  if (status !== 'reflected' || !(await repository.readResult(takeId)).rewrite) {
    throw new UserFacingError('no_rewrite', 'This take has no line to rewrite.');
  }

  await repository.updateTake(takeId, (row) => {
    if (row.isRewriteRevealed) return {};
    const { hasPurchased, balance } = wallet.store.getState();
    if (!hasPurchased) {
      throw new UserFacingError('purchase_required', 'Rewrites come with any plan or token pack.');
    }
    if (balance < TOKEN_COSTS.rewrite) {
      throw new UserFacingError(
        'insufficient_tokens',
        `Revealing rewrites takes ${TOKEN_COSTS.rewrite} tokens, and you have ${balance}.`,
      );
    }
    return {
      isRewriteRevealed: true,
      unqueuedDebits: [...row.unqueuedDebits, { item: 'rewrite', refId: row.rewriteRefId }],
    };
  });
  await queueDebits(repository, outbox, takeId);
}
