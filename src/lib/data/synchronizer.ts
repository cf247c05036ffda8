import { Mutex } from "async-mutex";

import { getApiErrorCode } from "@/src/lib/api/errors";
import type { KumquatApi, SyncPage } from "@/src/lib/api/generated";

import type { AccountStore } from "./account-store";
import { sendLeadingChanges } from "./send-changes";

/** Brings a device and the server to the same state. `useBackgroundSync` decides when. */
export class Synchronizer {
  /** The number of consecutive runs that have failed. */
  failureCount = 0;

  private readonly runMutex = new Mutex();

  constructor(
    private readonly api: KumquatApi,
    private readonly store: AccountStore,
    private readonly onChangesRejected: (rejectedCount: number) => void,
  ) {}

  /** Sends the queue in order, then pulls. A run that fails loses nothing and can be repeated. */
  synchronize(): Promise<void> {
    return this.runMutex.runExclusive(async () => {
      try {
        await this.pushChanges();
        await this.pullChanges();
        await this.restoreMissingEntries();
        this.failureCount = 0;
      } catch (error) {
        this.failureCount += 1;
        throw error;
      }
    });
  }

  private async pushChanges(): Promise<void> {
    const { queue } = this.store;
    while (queue.unsentCount > 0) {
      const { sentCount, rejectedCount } = await sendLeadingChanges(
        this.api,
        queue.listUnsentChanges(),
      );
      queue.markSent(sentCount);
      if (rejectedCount > 0) {
        this.onChangesRejected(rejectedCount);
      }
    }
  }

  private async pullChanges(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      const page = await this.fetchPage(this.store.syncCursor);
      await this.store.applySyncPage(page);
      hasMore = page.hasMore;
    }
  }

  /** Starts over if the server does not accept `cursor`. */
  private async fetchPage(cursor?: string): Promise<SyncPage> {
    try {
      return (await this.api.getChanges({ query: { cursor } })).data;
    } catch (error) {
      if (cursor !== undefined && getApiErrorCode(error) === "invalid_request") {
        return this.fetchPage();
      }
      throw error;
    }
  }

  /** A saved word lacks its entry only after a corrupt record or a failed write. */
  private async restoreMissingEntries(): Promise<void> {
    for (const id of this.store.listMissingEntryIds()) {
      const { data: entry } = await this.api.getEntry({ path: { id } });
      await this.store.cacheEntry(entry);
    }
  }
}
