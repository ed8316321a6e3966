import type { ApiClient } from '@/api/client';
import { isPermanentRefusal } from '@/api/errors';
import { assertFeedAudioAvailable, fetchFeedAudio } from '@/api/services/feedService';

/** A take is about 1 MB. */
export const MAX_CACHED_AUDIO_COUNT = 6;

/** The most recently used feed audio. It stays in memory, so nothing outlives the account. */
export class FeedAudioCache {
  /** In order of use, least recent first. */
  private readonly downloads = new Map<string, Promise<Uint8Array>>();

  constructor(private readonly api: ApiClient) {}

  /** Revalidates cached audio, because its take may have been hidden or unshared since. */
  async getAudio(publicTakeId: string): Promise<Uint8Array> {
    if (this.downloads.has(publicTakeId)) {
      await assertFeedAudioAvailable(this.api, publicTakeId).catch((error: unknown) => {
        if (isPermanentRefusal(error)) this.evictAudio(publicTakeId);
        throw error;
      });
    }
    return this.loadAudio(publicTakeId);
  }

  prefetchAudio(publicTakeId: string): void {
    void this.loadAudio(publicTakeId);
  }

  evictAudio(publicTakeId: string): void {
    this.downloads.delete(publicTakeId);
  }

  clear(): void {
    this.downloads.clear();
  }

  /** Concurrent calls share one download. A failed download is not cached. */
  private loadAudio(publicTakeId: string): Promise<Uint8Array> {
    const download = this.downloads.get(publicTakeId) ?? this.startDownload(publicTakeId);
    this.evictAudio(publicTakeId);
    this.downloads.set(publicTakeId, download);
    if (this.downloads.size > MAX_CACHED_AUDIO_COUNT) {
      const [leastRecentId] = this.downloads.keys();
      this.evictAudio(leastRecentId);
    }
    return download;
  }

  private startDownload(publicTakeId: string): Promise<Uint8Array> {
    const download = fetchFeedAudio(this.api, publicTakeId);
    download.catch(() => this.evictAudio(publicTakeId));
    return download;
  }
}
