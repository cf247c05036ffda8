import type { Entry, Language, SearchKey } from "@/src/lib/api/generated";

import { detectLanguage, getQueryKeys } from "./query-keys";

type SearchableEntry = Pick<Entry, "headword" | "lang" | "searchKeys">;

/** Compared element by element; lower is better. */
type Rank = number[];

const TIERS = { headword: 0, spelling: 1, equivalent: 2, derivedKey: 3, prefix: 4 };

/** Returns the entries that match `query`, in the order of the server's `rank_candidates`. */
export function rankEntries<EntryType extends SearchableEntry>(
  entries: EntryType[],
  query: string,
  targetLang: Language,
): EntryType[] {
  const queryKeys = getQueryKeys(query);
  const detectedLang = detectLanguage(query);

  function rankEntry(entry: EntryType): Rank | undefined {
    let bestRank: Rank | undefined;
    for (const searchKey of entry.searchKeys) {
      const match = matchSearchKey(searchKey, queryKeys);
      if (match === undefined) {
        continue;
      }
      const rank = [
        match.tier,
        match.queryKeyIndex,
        Number(searchKey.match === "equivalent"),
        Number(entry.lang !== detectedLang),
        Number(entry.lang !== targetLang),
        // Case decides between May and may.
        Number(entry.headword !== query),
        -searchKey.score,
      ];
      if (bestRank === undefined || compareRanks(rank, bestRank) < 0) {
        bestRank = rank;
      }
    }
    return bestRank;
  }

  const matches: { entry: EntryType; rank: Rank }[] = [];
  for (const entry of entries) {
    const rank = rankEntry(entry);
    if (rank) {
      matches.push({ entry, rank });
    }
  }
  matches.sort(
    (first, second) =>
      compareRanks(first.rank, second.rank) ||
      (first.entry.headword < second.entry.headword ? -1 : 1),
  );
  return matches.map(({ entry }) => entry);
}

function matchSearchKey(
  { key, match }: SearchKey,
  queryKeys: string[],
): { tier: number; queryKeyIndex: number } | undefined {
  const prefixIndex = queryKeys.findIndex((queryKey) => key.startsWith(queryKey));
  if (prefixIndex === -1) {
    return undefined;
  }
  const exactIndex = queryKeys.indexOf(key);
  if (exactIndex === 0) {
    return { tier: TIERS[match], queryKeyIndex: 0 };
  }
  if (exactIndex > 0 && match !== "equivalent") {
    return { tier: TIERS.derivedKey, queryKeyIndex: exactIndex };
  }
  return { tier: TIERS.prefix, queryKeyIndex: prefixIndex };
}

function compareRanks(first: Rank, second: Rank): number {
  const index = first.findIndex((value, position) => value !== second[position]);
  return (first[index] ?? 0) - (second[index] ?? 0);
}
