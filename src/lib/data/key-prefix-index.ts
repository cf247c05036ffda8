import type { EntrySummary } from "./entry-summary";

const INDEXED_PREFIX_LENGTH = 2;

/**
 * Entry ids by the first characters of their search keys. Ids are never removed: `findEntries`
 * checks each against the summaries that it is given.
 */
export class KeyPrefixIndex {
  private readonly entryIdsByPrefix = new Map<string, Set<string>>();

  addEntry({ id, searchKeys }: EntrySummary): void {
    for (const { key } of searchKeys) {
      const prefix = key.slice(0, INDEXED_PREFIX_LENGTH);
      const entryIds = this.entryIdsByPrefix.get(prefix) ?? new Set();
      this.entryIdsByPrefix.set(prefix, entryIds.add(id));
    }
  }

  /** Returns those of `summaries` that have a key that starts with any of `prefixes`. */
  findEntries(summaries: ReadonlyMap<string, EntrySummary>, prefixes: string[]): EntrySummary[] {
    const matches = new Set<EntrySummary>();
    for (const prefix of prefixes) {
      for (const entryId of this.listCandidateIds(prefix)) {
        const summary = summaries.get(entryId);
        if (summary?.searchKeys.some(({ key }) => key.startsWith(prefix))) {
          matches.add(summary);
        }
      }
    }
    return Array.from(matches);
  }

  private listCandidateIds(prefix: string): string[] {
    const indexedPrefixes =
      prefix.length < INDEXED_PREFIX_LENGTH
        ? Array.from(this.entryIdsByPrefix.keys()).filter((key) => key.startsWith(prefix))
        : [prefix.slice(0, INDEXED_PREFIX_LENGTH)];
    return indexedPrefixes.flatMap((key) => Array.from(this.entryIdsByPrefix.get(key) ?? []));
  }
}
