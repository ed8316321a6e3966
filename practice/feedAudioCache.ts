import type { ApiClient } from '@/api/client';
import { fetchFeedAudio } from '@/api/services/feedService';

/** A take is about 1 MB. */
export const MAX_CACHED_AUDIO_COUNT = 6;

/** The most recently used feed audio. It stays in memory, so nothing outlives the account. */
export class FeedAudioCache {
  /** In order of use, least recent first. */
  private readonly downloads = new Map<string, Promise<Uint8Array>>();

  constructor(private readonly api: ApiClient) {}

  /** Concurrent calls share one download. A failed download is not cached. */
  getAudio(publicTakeId: string): Promise<Uint8Array> {
    const download = this.downloads.get(publicTakeId) ?? this.startDownload(publicTakeId);
    this.evictAudio(publicTakeId);
    this.downloads.set(publicTakeId, download);
    if (this.downloads.size > MAX_CACHED_AUDIO_COUNT) {
      const [leastRecentId] = this.downloads.keys();
      this.evictAudio(leastRecentId);
    }
    return download;
  }

  evictAudio(publicTakeId: string): void {
    this.downloads.delete(publicTakeId);
  }

  clear(): void {
    this.downloads.clear();
  }

  private startDownload(publicTakeId: string): Promise<Uint8Array> {
    const download = fetchFeedAudio(this.api, publicTakeId);
    download.catch(() => this.evictAudio(publicTakeId));
    return download;
  }
}
