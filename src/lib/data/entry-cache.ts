import type { Entry } from "@/src/lib/api/generated";
import { vEntry } from "@/src/lib/api/generated/valibot.gen";

import { type EntrySummary, entrySummarySchema, summarizeEntry } from "./entry-summary";
import { KeyPrefixIndex } from "./key-prefix-index";
import { PagedRecords } from "./paged-records";
import type { RecordStorage } from "./record-storage";

const ENTRY_KEY_PREFIX = "entry/";

/** Dictionary entries on the device. Summaries stay in memory; whole entries are read on demand. */
export class EntryCache {
  readonly keyPrefixIndex = new KeyPrefixIndex();

  private constructor(
    private readonly records: RecordStorage,
    private readonly summaryRecords: PagedRecords<EntrySummary>,
    /** By entry id. Replaced, never mutated. */
    public summaries: ReadonlyMap<string, EntrySummary>,
  ) {
    summaries.forEach((summary) => this.keyPrefixIndex.addEntry(summary));
  }

  static async load(records: RecordStorage): Promise<EntryCache> {
    const summaryRecords = new PagedRecords(records, "summaries/", entrySummarySchema);
    const summaries = await summaryRecords.loadItems();
    return new EntryCache(
      records,
      summaryRecords,
      new Map(summaries.map((summary) => [summary.id, summary])),
    );
  }

  /** Returns the cached entries among `entryIds`, and forgets any whose record is unreadable. */
  async readEntries(entryIds: string[]): Promise<Entry[]> {
    const cachedIds = entryIds.filter((entryId) => this.summaries.has(entryId));
    const entries = await this.records.readRecords(
      cachedIds.map((entryId) => ENTRY_KEY_PREFIX + entryId),
      vEntry,
    );
    const readableIds = new Set(entries.map((entry) => entry.id));
    await this.removeEntries(cachedIds.filter((entryId) => !readableIds.has(entryId)));
    return entries;
  }

  async writeEntries(entries: Entry[]): Promise<void> {
    if (entries.length === 0) {
      return;
    }
    const newSummaries = entries.map((entry) => summarizeEntry(entry, Date.now()));
    // A summary states that its entry is cached, so it is written second.
    await this.records.writeRecords(entries.map((entry) => [ENTRY_KEY_PREFIX + entry.id, entry]));
    await this.summaryRecords.putItems(newSummaries);

    const summaries = new Map(this.summaries);
    for (const summary of newSummaries) {
      summaries.set(summary.id, summary);
      this.keyPrefixIndex.addEntry(summary);
    }
    this.summaries = summaries;
  }

  /** Removes the least recently cached entries until at most `maxUnpinnedCount` unpinned ones remain. */
  async evictEntries(
    isPinned: (entryId: string) => boolean,
    maxUnpinnedCount: number,
  ): Promise<void> {
    const evictedSummaries = Array.from(this.summaries.values())
      .filter((summary) => !isPinned(summary.id))
      .sort((first, second) => second.cachedAt - first.cachedAt)
      .slice(maxUnpinnedCount);
    await this.removeEntries(evictedSummaries.map((summary) => summary.id));
  }

  private async removeEntries(entryIds: string[]): Promise<void> {
    if (entryIds.length === 0) {
      return;
    }
    const summaries = new Map(this.summaries);
    entryIds.forEach((entryId) => summaries.delete(entryId));
    this.summaries = summaries;

    // Removing the entries first frees the space that rewriting the summaries needs.
    await this.records.removeRecords(entryIds.map((entryId) => ENTRY_KEY_PREFIX + entryId));
    await this.summaryRecords.removeItems(entryIds);
  }
}
