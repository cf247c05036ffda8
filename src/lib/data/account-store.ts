import { Mutex } from "async-mutex";

import type { Entry, Profile, SyncPage } from "@/src/lib/api/generated";

import type { AccountState } from "./account-state";
import { applyChanges } from "./apply-changes";
import { ChangeQueue } from "./change-queue";
import type { Change } from "./changes";
import { EntryCache } from "./entry-cache";
import type { EntrySummary } from "./entry-summary";
import type { KeyPrefixIndex } from "./key-prefix-index";
import { type KeyValueStorage, RecordStorage } from "./record-storage";
import { ServerReplica } from "./server-replica";

/** The limit on cached entries that belong to neither a saved word nor a recent lookup. */
export const MAX_UNPINNED_ENTRY_COUNT = 500;

export type AccountSnapshot = AccountState & {
  /** By entry id. */
  entrySummaries: ReadonlyMap<string, EntrySummary>;
  keyPrefixIndex: KeyPrefixIndex;
};

/**
 * One account's data on the device. The screens see the server's state with the queued changes
 * applied on top, so a pull can never overwrite a change that is still queued.
 */
export class AccountStore {
  private snapshot: AccountSnapshot;
  private readonly listeners = new Set<() => void>();
  /** Makes each write to the queue, together with the snapshot that shows it, one step. */
  private readonly queueMutex = new Mutex();

  private constructor(
    readonly queue: ChangeQueue,
    /** The Read tab's text, which is never synced. */
    readonly readerRecords: RecordStorage,
    private readonly replica: ServerReplica,
    private readonly entryCache: EntryCache,
    private readonly recordStorages: RecordStorage[],
  ) {
    this.snapshot = this.buildSnapshot(this.applyQueue());
  }

  static async load(storage: KeyValueStorage, signInProfile: Profile): Promise<AccountStore> {
    const queueRecords = new RecordStorage(storage, `${signInProfile.id}/queue`);
    const replicaRecords = new RecordStorage(storage, `${signInProfile.id}/replica`);
    const cacheRecords = new RecordStorage(storage, `${signInProfile.id}/cache`);
    const readerRecords = new RecordStorage(storage, `${signInProfile.id}/reader`);
    const [queue, replica, entryCache] = await Promise.all([
      ChangeQueue.load(queueRecords),
      ServerReplica.load(replicaRecords, signInProfile),
      EntryCache.load(cacheRecords),
    ]);
    return new AccountStore(queue, readerRecords, replica, entryCache, [
      readerRecords,
      queueRecords,
      replicaRecords,
      cacheRecords,
    ]);
  }

  get syncCursor(): string | undefined {
    return this.replica.cursor;
  }

  getSnapshot = (): AccountSnapshot => this.snapshot;

  /** Returns a function that removes `listener`. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /**
   * Stores `change`, then shows it. Rejects with `StorageWriteError` if it cannot be stored. State
   * that `onStored` sets is rendered together with the change.
   */
  enqueueChange(change: Change, onStored?: () => void): Promise<void> {
    return this.queueMutex.runExclusive(async () => {
      await this.writeWithEviction(() => this.queue.appendChange(change));
      this.publishSnapshot(applyChanges(this.snapshot, [change]));
      onStored?.();
    });
  }

  async applySyncPage(page: SyncPage): Promise<void> {
    await this.writeWithEviction(async () => {
      await this.entryCache.writeEntries(page.entries);
      await this.replica.applyPage(page);
    });
    await this.queueMutex.runExclusive(async () => {
      if (!page.hasMore) {
        await this.queue.removeSentChanges();
      }
      this.publishSnapshot(this.applyQueue());
    });
  }

  /** Returns the entries among `entryIds` that are on the device. */
  async readEntries(entryIds: string[]): Promise<Entry[]> {
    const entries = await this.entryCache.readEntries(entryIds);
    if (this.entryCache.summaries !== this.snapshot.entrySummaries) {
      this.publishSnapshot(this.snapshot);
    }
    return entries;
  }

  async cacheEntry(entry: Entry): Promise<void> {
    await this.writeWithEviction(() => this.entryCache.writeEntries([entry]));
    await this.entryCache.evictEntries(this.isEntryPinned, MAX_UNPINNED_ENTRY_COUNT);
    this.publishSnapshot(this.snapshot);
  }

  /** Returns the ids of the saved words' entries that are not on the device. */
  listMissingEntryIds(): string[] {
    return Array.from(this.replica.state.savedWords.keys()).filter(
      (entryId) => !this.entryCache.summaries.has(entryId),
    );
  }

  /** Removes the account's data from the device, the queue included. */
  async destroy(): Promise<void> {
    await Promise.all(this.recordStorages.map((records) => records.destroy()));
  }

  private isEntryPinned = (entryId: string): boolean =>
    this.snapshot.savedWords.has(entryId) ||
    this.snapshot.lookups.some((lookup) => lookup.entryId === entryId);

  /** If the storage is full, evicts every unpinned entry and runs `write` once more. */
  private async writeWithEviction(write: () => Promise<void>): Promise<void> {
    try {
      await write();
    } catch {
      await this.entryCache.evictEntries(this.isEntryPinned, 0);
      await write();
    }
  }

  private applyQueue(): AccountState {
    return applyChanges(this.replica.state, this.queue.listChanges());
  }

  private buildSnapshot(state: AccountState): AccountSnapshot {
    const { summaries, keyPrefixIndex } = this.entryCache;
    return { ...state, entrySummaries: summaries, keyPrefixIndex };
  }

  private publishSnapshot(state: AccountState): void {
    this.snapshot = this.buildSnapshot(state);
    this.listeners.forEach((listener) => listener());
  }
}
