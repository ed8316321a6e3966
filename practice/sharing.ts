import { UserFacingError } from '@/api/errors';
import { deleteAllShares, deleteShare, fetchShares } from '@/api/services/shareService';
import type { Share } from '@/api/types';
import type { TakeRow } from '@/storage/schemas';
import type { TakeChanges, TakeRepository } from '@/storage/takeRepository';
import type { AccountContext } from '@/sync/accountContext';
import type { Outbox } from '@/sync/outbox';
import { reportFailure } from '@/sync/reportFailure';
import { QUEUED_UPLOAD } from '@/sync/uploadQueue';

import type { AccountSharing } from './account';
import { getExistingRow } from './takes/takeErrors';

const isModerated = ({ shareState }: TakeRow): boolean =>
  shareState === 'hidden' || shareState === 'removed';

function assertShareable(row: TakeRow): void {
  if (row.prompt.isCustom) {
    throw new UserFacingError(
      'custom_prompt',
      'Your own prompts have no feed, so this take can’t be shared.',
    );
  }
  if (isModerated(row)) {
    throw new UserFacingError(
      'take_moderated',
      'This take was taken down after reports, so it can’t be shared again.',
    );
  }
  if (row.status !== 'reflected') {
    throw new UserFacingError('not_reflected', 'You can share this once its reflection is ready.');
  }
}

/** Unsharing deletes the remote audio, unless cloud mode uploaded it. */
function getUnsharedChanges(row: TakeRow): TakeChanges {
  return {
    // A take that moderation hid or removed can never be shared again.
    shareState: isModerated(row) ? 'removed' : 'private',
    uploadState: row.mode === 'cloud' ? row.uploadState : 'none',
  };
}

const hasRemoteShare = ({ shareState }: TakeRow): boolean =>
  shareState === 'live' || shareState === 'hidden';

export class Sharing implements AccountSharing {
  constructor(
    private readonly context: AccountContext,
    private readonly repository: TakeRepository,
    private readonly outbox: Outbox,
  ) {}

  shareTake = async (takeId: string): Promise<void> => {
    assertShareable(getExistingRow(this.repository, takeId));
    this.context.api.assertOnline();
    await this.repository.updateTake(takeId, ({ shareState }) =>
      shareState === 'live' ? {} : { ...QUEUED_UPLOAD, shareState: 'publishing' },
    );
  };

  retryUpload = async (takeId: string): Promise<void> => {
    this.context.api.assertOnline();
    await this.repository.updateTake(takeId, ({ uploadState }) =>
      uploadState === 'error' ? QUEUED_UPLOAD : {},
    );
  };

  unshareTake = async (takeId: string): Promise<void> => {
    await this.cancelPublishing(takeId);
    const row = getExistingRow(this.repository, takeId);
    if (hasRemoteShare(row) && row.publicTakeId) await this.unsharePublicTake(row.publicTakeId);
  };

  unsharePublicTake = (publicTakeId: string): Promise<void> =>
    this.removeShares(
      () => deleteShare(this.context.api, publicTakeId),
      (row) => row.publicTakeId === publicTakeId,
    );

  unshareAll = async (): Promise<void> => {
    this.context.api.assertOnline();
    await this.repository.loadPages(Infinity);
    for (const { id } of this.repository.getLoadedRows()) await this.cancelPublishing(id);
    await this.removeShares(
      () => deleteAllShares(this.context.api),
      () => true,
    );
  };

  refreshShares = async (): Promise<void> => {
    const { api, services } = this.context;
    try {
      await this.outbox.runExclusive(async () => this.applyShares(await fetchShares(api)));
    } catch (error) {
      reportFailure(services.errorReporter, 'refreshShares', error);
    }
  };

  /** Does nothing unless the take is still on its way to the feed. */
  private async cancelPublishing(takeId: string): Promise<void> {
    if (this.repository.getRow(takeId)?.shareState !== 'publishing') return;
    await this.repository.updateTake(takeId, getUnsharedChanges);
    const row = getExistingRow(this.repository, takeId);
    if (!row.isRegistered) return;
    // The server's row of a take that was public before carries its reports.
    const keepsRemoteTake = row.mode === 'cloud' || row.publicTakeId !== null;
    await this.outbox.enqueue({ type: 'cancelShare', takeId, keepsRemoteTake });
  }

  private removeShares(
    sendRequest: () => Promise<void>,
    isAffected: (row: TakeRow) => boolean,
  ): Promise<void> {
    return this.outbox.runExclusive(async () => {
      await sendRequest();
      for (const row of this.repository.getLoadedRows().filter(hasRemoteShare).filter(isAffected)) {
        await this.repository.updateTake(row.id, getUnsharedChanges);
      }
    });
  }

  private async applyShares(shares: Share[]): Promise<void> {
    const shareByTakeId = new Map(shares.map((share) => [share.takeId, share]));
    for (const row of this.repository.getLoadedRows()) {
      if (row.shareState === 'publishing' || this.outbox.hasRemoval(row.id)) continue;
      const share = shareByTakeId.get(row.id);
      if (share && share.status !== row.shareState) {
        const changes = { shareState: share.status, publicTakeId: share.id };
        await this.repository.updateTake(row.id, changes);
      } else if (!share && hasRemoteShare(row)) {
        await this.repository.updateTake(row.id, getUnsharedChanges);
      }
    }
  }
}
