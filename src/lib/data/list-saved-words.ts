import type { CardState, SavedWord } from "@/src/lib/api/generated";
import { getQueryKeys } from "@/src/lib/text-processing/query-keys";

import type { AccountSnapshot } from "./account-store";
import type { EntrySummary } from "./entry-summary";

export const WORD_ORDERS = ["added", "due"] as const;

export type WordOrder = (typeof WORD_ORDERS)[number];
export type WordFilter = { text: string; state: CardState | "all" };
export type ListedWord = { word: SavedWord; summary: EntrySummary };

/** Pairs each saved word with its entry's summary. */
export function listSavedWords({ savedWords, entrySummaries }: AccountSnapshot): ListedWord[] {
  const listedWords: ListedWord[] = [];
  for (const word of savedWords.values()) {
    const summary = entrySummaries.get(word.entryId);
    if (summary) {
      listedWords.push({ word, summary });
    }
  }
  return listedWords;
}

/** Puts the latest added or the earliest due words first. */
export function sortListedWords(listedWords: ListedWord[], order: WordOrder): ListedWord[] {
  return [...listedWords].sort(({ word: first }, { word: second }) =>
    order === "added"
      ? compareInstants(second.addedAt, first.addedAt)
      : compareInstants(first.card.dueAt, second.card.dueAt),
  );
}

/** `filter.text` matches as a search does: by pinyin, without diacritics, or by an equivalent. */
export function filterListedWords(
  listedWords: ListedWord[],
  filter: WordFilter,
  { entrySummaries, keyPrefixIndex }: AccountSnapshot,
): ListedWord[] {
  const hasText = filter.text.trim() !== "";
  const textMatches = new Set(
    keyPrefixIndex.findEntries(entrySummaries, getQueryKeys(filter.text)),
  );
  return listedWords.filter(
    ({ word, summary }) =>
      (filter.state === "all" || word.card.state === filter.state) &&
      (!hasText || textMatches.has(summary)),
  );
}

function compareInstants(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
