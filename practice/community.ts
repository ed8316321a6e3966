import { deleteBlock, fetchBlocks, postBlock } from '@/api/services/blockService';
import { fetchFeedPage, postReport } from '@/api/services/feedService';
import { createTemporaryFile } from '@/storage/temporaryFile';
import type { AccountContext } from '@/sync/accountContext';

import type { AccountCommunity } from './account';
import type { FeedAudioCache } from './feedAudioCache';
import type { Sharing } from './sharing';

export function createCommunity(
  { api, services }: AccountContext,
  audioCache: FeedAudioCache,
  sharing: Sharing,
): AccountCommunity {
  return {
    getFeedPage: (promptId, cursor) => fetchFeedPage(api, promptId, cursor),
    async openAudio(publicTakeId) {
      return createTemporaryFile(services, await audioCache.getAudio(publicTakeId));
    },
    prefetchAudio: (publicTakeId) => audioCache.prefetchAudio(publicTakeId),
    async reportTake(publicTakeId, reason) {
      await postReport(api, publicTakeId, reason);
      audioCache.evictAudio(publicTakeId);
    },
    async blockVoice(publicTakeId) {
      await postBlock(api, publicTakeId);
      audioCache.evictAudio(publicTakeId);
    },
    getBlocks: () => fetchBlocks(api),
    unblockVoice: (blockId) => deleteBlock(api, blockId),
    async unsharePublicTake(publicTakeId) {
      await sharing.unsharePublicTake(publicTakeId);
      audioCache.evictAudio(publicTakeId);
    },
  };
}
